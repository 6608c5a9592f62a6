import { clashesWith, type Clash } from '@brassard/domain/agenda/clashes';
import { keepingBoth, type AgendaEntry } from '@brassard/domain/agenda/myAgenda';
import type { Session } from '@brassard/domain/agenda/schemas';
import { dotted } from '@brassard/domain/text/dotted';
import { hideToast, showToast } from '~/components/toast';
import { haptics } from '~/services/haptics';
import { readMyAgenda, starWrites } from '~/store/api/agenda';
import { askForPushOnce } from '~/store/api/reminders';
import { useAccount } from '~/store/context';
import type { Words } from './useWords';

const CLASHES_NAMED = 2;

/** What a delegate does to their agenda, each with its toast and its way back. */
export function useStarring({ t, time, titleOf, weekdayAndClock }: Words) {
  const account = useAccount();
  const writes = starWrites(account);
  const undo = (onPress: () => unknown) => ({ label: t('common.undo'), onPress });

  async function star(session: Session) {
    if (!(await writes.star(session))) return;
    askForPushOnce(account);
    const others = clashesWith(session, readMyAgenda(account).entries);
    if (others.length === 0) {
      haptics.tick();
      return hideToast();
    }
    haptics.warning();
    const named = others
      .slice(0, CLASHES_NAMED)
      .map((other) => `${titleOf(other)}, ${time.clock(other.start)}`);
    const count = others.length - named.length;
    showToast({
      tone: 'amber',
      title: t('agenda.star.clashes'),
      detail: dotted(named.join('\n'), count > 0 && t('agenda.star.andMore', { count })),
      action: undo(() => writes.unstar(session)),
    });
  }

  async function unstar(session: Session) {
    if (!(await writes.unstar(session))) return;
    haptics.tick();
    showToast({ tone: 'muted', title: t('agenda.star.removed'), action: undo(() => writes.star(session)) });
  }

  async function switchRun(from: Session, to: Session) {
    const hadBoth = readMyAgenda(account).entries.some(({ id }) => id === to.id);
    if (!(await writes.star(to)) || !(await writes.unstar(from))) return;
    haptics.success();
    showToast({
      title: t('agenda.star.switched', { when: weekdayAndClock(to.start) }),
      action: undo(async () => (await writes.star(from)) && !hadBoth && writes.unstar(to)),
    });
  }

  async function keepBoth(clash: Clash<AgendaEntry>) {
    const sides = keepingBoth(clash);
    const saved = await Promise.all(sides.map(({ entry, keptClashes }) => writes.keep(entry, keptClashes)));
    if (saved.includes(false)) return;
    haptics.tick();
    showToast({
      title: t('agenda.clash.keptBoth'),
      action: undo(() => sides.map(({ entry }) => writes.keep(entry, entry.keptClashes))),
    });
  }

  return { star, unstar, switchRun, keepBoth };
}
