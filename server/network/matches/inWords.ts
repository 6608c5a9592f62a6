import type { Track } from '@brassard/domain/congress/schemas';
import type { Language } from '@brassard/domain/fields';
import { matchReasons } from '@brassard/domain/locales/matchReasons';
import type { MatchGrounds } from '@brassard/domain/network/schemas';
import { translator } from '../../locales';

export function inWords(grounds: MatchGrounds, tracks: Track[], language: Language): string[] {
  const words = matchReasons[language];
  const reasons: string[] = tracks
    .filter(({ id }) => grounds.sharedInterests.includes(id))
    .map(({ name }) => translator(language)('network.sharedInterest', { name }));
  if (grounds.goalPairing) reasons.push(words[grounds.goalPairing]);
  return [...reasons, grounds.rolesDiffer ? words.otherRole : words.sameRole];
}
