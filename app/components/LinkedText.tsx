import { Linking, StyleSheet } from 'react-native';
import { Txt } from './Txt';

/** A web address, an email address or an international phone number. */
const LINK = /(https?:\/\/\S*[^\s.,;:!?)]|[\w.+-]{1,64}@[\w-]+(?:\.[\w-]+)+|\+\d[\d ]{6,}\d)/;

function addressOf(link: string): string {
  if (/^https?:/.test(link)) return link;
  return link.includes('@') ? `mailto:${link}` : `tel:${link.replaceAll(' ', '')}`;
}

/** The organiser's plain text, in which addresses and phone numbers can be tapped. */
export const LinkedText = ({ text }: { text: string }) => (
  <Txt selectable>
    {text.split(LINK).map((part, index) =>
      index % 2 === 0 ? (
        part
      ) : (
        // A tablet has nothing to open a phone number with, and the number stays there to be read.
        <Txt
          key={index}
          role="link"
          weight="semibold"
          colour="plum"
          style={styles.link}
          onPress={() => Linking.openURL(addressOf(part)).catch(() => {})}
        >
          {part}
        </Txt>
      ),
    )}
  </Txt>
);

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });
