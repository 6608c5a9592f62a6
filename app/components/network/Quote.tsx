import { space, themedStyles } from '~/theme';
import { Excerpt } from '../largeText';
import { Column } from '../Stack';
import { Txt } from '../Txt';

/** Someone's own words, set apart. Shows nothing when there are none. */
export function Quote({ label, text, lines }: { label?: string; text: string; lines?: number }) {
  const styles = useStyles();
  if (!text) return null;
  return (
    <Column style={styles.quote}>
      {label ? (
        <Txt size="caption" weight="semibold" colour="muted">
          {label}
        </Txt>
      ) : null}
      <Excerpt size="small" lines={lines} selectable={!lines}>
        {text}
      </Excerpt>
    </Column>
  );
}

const useStyles = themedStyles((colours) => ({
  quote: { paddingLeft: space.md, borderLeftWidth: 3, borderLeftColor: colours.line },
}));
