import type { NamedFirm } from '@brassard/domain/exhibitors/visits';
import type { PropsWithChildren, ReactNode } from 'react';
import { Card } from '~/components/Card';
import { Row } from '~/components/Stack';
import { Tappable } from '~/components/Tappable';
import { useGo } from '~/navigation/hooks';
import { radius, space, themedStyles } from '~/theme';
import { SaveButton } from './SaveButton';

/** A card that opens a firm's page. Its bookmark and `controls` lie beside the part that is pressed, not in it. */
export function FirmFrame({
  firm,
  controls,
  children,
}: PropsWithChildren<{ firm: NamedFirm; controls?: ReactNode }>) {
  const styles = useStyles();
  const go = useGo();
  return (
    <Card style={styles.card}>
      <Tappable onPress={() => go('Exhibitor', { id: firm.id })} style={styles.face}>
        {children}
      </Tappable>
      <SaveButton firm={firm} style={styles.bookmark} />
      {controls ? (
        <Row wrap role="group" aria-label={firm.name} style={styles.controls}>
          {controls}
        </Row>
      ) : null}
    </Card>
  );
}

const useStyles = themedStyles((colours) => ({
  card: { padding: 0, gap: 0, marginBottom: space.sm },
  face: { gap: space.md, padding: space.md, borderRadius: radius.card },
  bookmark: { position: 'absolute', top: 2, right: 2 },
  controls: {
    justifyContent: 'space-between',
    rowGap: 0,
    padding: space.xs,
    paddingRight: space.md,
    borderTopWidth: 1,
    borderTopColor: colours.line,
  },
}));
