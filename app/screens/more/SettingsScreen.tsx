import { useTranslation } from 'react-i18next';
import { ChoiceRow } from '~/components/ChoiceRow';
import { SwitchRow } from '~/components/form/SwitchRow';
import { ListGroup, ListRow } from '~/components/ListRow';
import { Screen } from '~/components/Screen';
import { Txt } from '~/components/Txt';
import { LANGUAGE_OPTIONS } from '~/locales/languageOptions';
import { useGo } from '~/navigation/hooks';
import { version } from '~/package.json';
import { useMe, useSavePreferences } from '~/store/api/account';
import { useLocalValue } from '~/store/hooks';
import { languageChoice, stepFreeChoice, themeChoice } from '~/store/preferences';
import { ReminderSettings } from '../agenda/parts/ReminderSettings';
import { AccountActions } from './parts/AccountActions';
import { Section } from './parts/Section';

const THEMES = ['system', 'light', 'dark'] as const;

export function SettingsScreen() {
  const { t } = useTranslation();
  const go = useGo();
  const me = useMe();
  const savePreferences = useSavePreferences();
  const [language, setLanguage] = useLocalValue(languageChoice);
  const [theme, setTheme] = useLocalValue(themeChoice);
  const [stepFree, setStepFree] = useLocalValue(stepFreeChoice);

  return (
    <Screen title={t('more.settings.title')}>
      <Section title={t('more.settings.display')}>
        <ListGroup>
          <ChoiceRow
            icon="translate"
            title={t('more.settings.language')}
            options={[{ value: 'system', label: t('more.settings.system') }, ...LANGUAGE_OPTIONS]}
            value={language}
            onChange={setLanguage}
          />
          <ChoiceRow
            icon="theme-light-dark"
            title={t('more.settings.theme')}
            options={THEMES.map((value) => ({ value, label: t(`more.settings.${value}`) }))}
            value={theme}
            onChange={setTheme}
          />
        </ListGroup>
      </Section>

      <Section title={t('more.settings.alerts')}>
        <ListGroup>
          <ReminderSettings />
          <SwitchRow
            icon="email-outline"
            title={t('more.settings.mail')}
            detail={t('more.settings.mailDetail')}
            value={me.mailDigest}
            onChange={(mailDigest) => savePreferences({ language: me.language, mailDigest })}
          />
        </ListGroup>
      </Section>

      <Section title={t('more.settings.gettingAround')}>
        <ListGroup>
          <SwitchRow
            icon="wheelchair-accessibility"
            tone="navy"
            title={t('more.settings.stepFree')}
            detail={t('more.settings.stepFreeDetail')}
            value={stepFree}
            onChange={setStepFree}
          />
        </ListGroup>
      </Section>

      <Section title={t('more.settings.privacy')}>
        <ListGroup>
          <ListRow
            icon="account-cancel-outline"
            tone="green"
            title={t('more.settings.hiddenAndBlocked')}
            onPress={() => go('HiddenAndBlocked')}
          />
          <ListRow
            icon="shield-lock-outline"
            tone="green"
            title={t('more.texts.privacyNotice')}
            onPress={() => go('PrivacyNotice')}
          />
          <ListRow
            icon="file-document-outline"
            tone="green"
            title={t('more.texts.terms')}
            onPress={() => go('Terms')}
          />
        </ListGroup>
      </Section>

      <Section title={t('more.settings.account')}>
        <AccountActions />
      </Section>
      <Txt size="caption" colour="muted" centred>
        {t('more.settings.version', { version })}
      </Txt>
    </Screen>
  );
}
