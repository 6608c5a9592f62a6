import type { Language } from '../fields';
import type { BrokenRule } from '../issues';

/** Forms and the server say the same thing about a bad value. */
export const ruleMessages: Record<Language, Record<BrokenRule, string>> = {
  en: {
    required: 'This is required.',
    tooLong: 'Use at most {{limit, number}} characters.',
    tooFew: 'Choose at least {{limit}}.',
    tooMany: 'Choose at most {{limit}}.',
    tooSmall: 'Use {{limit, number}} or more.',
    tooBig: 'Use {{limit, number}} or less.',
    step: 'Use steps of {{limit, number}}.',
    email: 'Enter an email address such as name@example.org.',
    website: 'Enter an address that starts with https:// or http://.',
    timeZone: 'Choose a time zone such as Europe/Oslo.',
    endBeforeStart: 'The end cannot come before the start.',
    tooManyDays: 'A congress lasts at most {{limit}} days.',
    invalid: 'This value is not valid.',
  },
  fr: {
    required: 'Ce champ est obligatoire.',
    tooLong: 'Utilisez au plus {{limit, number}} caractères.',
    tooFew: 'Choisissez-en au moins {{limit}}.',
    tooMany: 'Choisissez-en au plus {{limit}}.',
    tooSmall: 'Indiquez {{limit, number}} ou plus.',
    tooBig: 'Indiquez {{limit, number}} ou moins.',
    step: 'Procédez par pas de {{limit, number}}.',
    email: 'Saisissez une adresse e-mail comme nom@example.org.',
    website: 'Saisissez une adresse commençant par https:// ou http://.',
    timeZone: 'Choisissez un fuseau horaire comme Europe/Paris.',
    endBeforeStart: 'La fin ne peut pas précéder le début.',
    tooManyDays: 'Un congrès dure au plus {{limit}} jours.',
    invalid: 'Cette valeur n’est pas valide.',
  },
};
