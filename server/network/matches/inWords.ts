import type { Track } from '@brassard/domain/congress/schemas';
import type { Language } from '@brassard/domain/fields';
import { matchReasons } from '@brassard/domain/locales/matchReasons';
import type { MatchGrounds } from '@brassard/domain/network/schemas';
import { translator } from '../../locales';

/** Words the grounds of matches for someone who is interested in these tracks. */
export function reasonsInWords(tracks: Track[], language: Language) {
  const words = matchReasons[language];
  const t = translator(language);
  const interests = tracks.map(({ id, name }) => ({ id, text: t('network.sharedInterest', { name }) }));

  return ({ sharedInterests, goalPairing, rolesDiffer }: MatchGrounds): string[] => [
    ...interests.filter(({ id }) => sharedInterests.includes(id)).map(({ text }) => text),
    ...(goalPairing ? [words[goalPairing]] : []),
    rolesDiffer ? words.otherRole : words.sameRole,
  ];
}
