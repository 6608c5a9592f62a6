import { CODE_LIFETIME } from '@brassard/domain/account/signInRules';
import type { Language } from '@brassard/domain/fields';
import { MINUTE } from '@brassard/domain/time/durations';
import { translator } from '../locales';
import type { Letter } from '../mail/letter';

export function codeLetter(to: string, code: string, congressName: string, language: Language): Letter {
  const t = translator(language);
  const sender = congressName || 'Brassard';
  return {
    to,
    language,
    sender,
    subject: t('auth.mail.subject', { congress: sender }),
    heading: t('auth.mail.heading'),
    highlight: code,
    paragraphs: [t('auth.mail.instruction', { minutes: CODE_LIFETIME / MINUTE })],
    footer: t('auth.mail.footer'),
  };
}
