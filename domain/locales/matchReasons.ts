import type { Language } from '../fields';
import type { GoalPairing } from '../network/schemas';

/** The app and the API give a match's reasons in the same words. */
export const matchReasons: Record<Language, Record<GoalPairing | 'otherRole' | 'sameRole', string>> = {
  en: {
    partners: 'Both want to partner',
    youProcure: 'You procure, they supply',
    theyProcure: 'They procure, you supply',
    youRecruit: 'You recruit, they study',
    theyRecruit: 'They recruit, you study',
    otherRole: 'A different role from yours',
    sameRole: 'The same role as yours',
  },
  fr: {
    partners: 'Tous deux en quête de partenaires',
    youProcure: 'Un fournisseur pour vos achats',
    theyProcure: 'Un acheteur pour votre offre',
    youRecruit: 'Un profil étudiant à recruter',
    theyRecruit: 'Recrute des étudiants',
    otherRole: 'Un rôle différent du vôtre',
    sameRole: 'Le même rôle que vous',
  },
};
