import { StyleSheet } from 'react-native';
import { openLink, splitAtLinks } from './links';
import { Txt } from './Txt';

/** The organiser's plain text, in which addresses and phone numbers can be tapped. */
export const LinkedText = ({ text }: { text: string }) => (
  <Txt selectable>
    {splitAtLinks(text).map((part, index) =>
      index % 2 === 0 ? (
        part
      ) : (
        <Txt
          key={index}
          role="link"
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
