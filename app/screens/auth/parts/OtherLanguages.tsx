import { ActionButton } from '~/components/form/ActionButton';
import { Row } from '~/components/Stack';
import { LANGUAGE_OPTIONS } from '~/locales/languageOptions';
import { useLanguage } from '~/locales/useLanguage';
import { useLocalValue } from '~/store/hooks';
import { languageChoice } from '~/store/preferences';

/** A service phone is often not set to its user's language, and Settings comes only after sign-in. */
export function OtherLanguages() {
  const language = useLanguage();
  const [, choose] = useLocalValue(languageChoice);
  return (
    <Row style={{ justifyContent: 'flex-end' }}>
      {LANGUAGE_OPTIONS.filter(({ value }) => value !== language).map(({ value, label }) => (
        <ActionButton
          key={value}
          label={label}
          icon="translate"
          look="plain"
          compact
          onPress={() => choose(value)}
        />
      ))}
    </Row>
  );
}
