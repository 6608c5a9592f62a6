import { StyleSheet } from 'react-native';
import { TextEntry } from '../form/TextEntry';

/** With room for a few paragraphs. */
export const LongTextEntry: typeof TextEntry = (props) => (
  <TextEntry {...props} multiline style={styles.tall} />
);

const styles = StyleSheet.create({ tall: { minHeight: 168 } });
