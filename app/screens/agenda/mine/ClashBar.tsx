import { openClashes } from '@brassard/domain/agenda/myAgenda';
import { Icon } from '~/components/Icon';
import { Ornament } from '~/components/largeText';
import { Row } from '~/components/Stack';
import { Tappable } from '~/components/Tappable';
import { Txt } from '~/components/Txt';
import { useGo } from '~/navigation/hooks';
import { useAgendaSelection } from '~/store/api/agenda';
import { radius, size, space, themedStyles } from '~/theme';
import type { DayProps } from '../parts/props';
import { useWords } from '../parts/useWords';

/** Counts the clashes that want a decision, and leads to them. */
export function ClashBar({ programme, day, now }: DayProps) {
  const { t } = useWords();
  const styles = useStyles();
  const go = useGo();
  const count = useAgendaSelection((agenda) => openClashes(agenda, programme, now, day).length);
  if (count === 0) return null;
  return (
    <Tappable onPress={() => go('ResolveClashes', { day })} style={styles.target}>
      <Row wrap style={styles.pill}>
        <Ornament>
          <Icon name="alert" size={18} colour="amber" />
        </Ornament>
        <Txt size="small" weight="semibold" colour="amber" style={styles.count}>
          {t('agenda.clash.count', { count })}
        </Txt>
        <Txt size="small" weight="bold" colour="amber">
          {t('agenda.clash.resolve')}
        </Txt>
      </Row>
    </Tappable>
  );
}

const useStyles = themedStyles((colours) => ({
  target: { flexGrow: 1, flexShrink: 1, minHeight: size.target, justifyContent: 'center' },
  pill: {
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.sheet,
    backgroundColor: colours.amberTint,
  },
  count: { flexGrow: 1, flexShrink: 1 },
}));
