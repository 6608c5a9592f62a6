import { StyleSheet } from 'react-native';
import { space } from '~/theme';
import { Txt } from './Txt';

/** The small heading over a run of cards. */
export const ListHeading = ({ title, count }: { title: string; count?: number }) => (
  <Txt role="heading" aria-level={2} size="small" weight="bold" colour="plum" style={styles.heading}>
    {count === undefined ? title : `${title} · ${count}`}
  </Txt>
);

const styles = StyleSheet.create({ heading: { paddingVertical: space.sm, paddingHorizontal: space.xs } });
