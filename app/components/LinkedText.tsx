import { StyleSheet } from 'react-native';
import type { TextSize } from '~/theme';
import { openLink, splitAtLinks } from './links';
import { Txt } from './Txt';

/** The organiser's plain text, in which addresses and phone numbers can be tapped. */
export const LinkedText = ({ text, size }: { text: string; size?: TextSize }) => (
  <Txt size={size} selectable>
    {splitAtLinks(text).map((part, index) =>
      index % 2 === 0 ? (
        part
      ) : (
        <Txt
          key={index}
          role="link"
          size={size}
          weight="semibold"
          colour="plum"
          style={styles.link}
          onPress={() => openLink(part)}
        >
          {part}
        </Txt>
      ),
    )}
  </Txt>
);

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });
