import { dotted } from '@brassard/domain/text/dotted';
import { useTranslation } from 'react-i18next';
import { Card } from '~/components/Card';
import { ActionButton } from '~/components/form/ActionButton';
import { SwitchRow } from '~/components/form/SwitchRow';
import { ListGroup, ListRow } from '~/components/ListRow';
import { Screen } from '~/components/Screen';
import { useGo } from '~/navigation/hooks';
import { useMe, useSaveProfile } from '~/store/api/account';
import { useCme } from '~/store/api/cme';
import { space } from '~/theme';
import { useMyProfile } from '../auth/parts/useMyProfile';
import { ProfileDetails, ProfileHeading } from '../network/people/ProfileDetails';
import { Section } from './parts/Section';

export function MyProfileScreen() {
  const { t } = useTranslation();
  const go = useGo();
  const me = useMe();
  const profile = useMyProfile();
  const saveProfile = useSaveProfile();
  const cme = useCme().data;
  return (
    <Screen title={t('account.profile.mine')}>
      <Card style={{ gap: space.lg }}>
        <ProfileHeading person={{ ...me, profile }} />
        <ActionButton
          label={t('account.profile.edit')}
          icon="pencil-outline"
          look="outlined"
          compact
          onPress={() => go('EditProfile')}
        />
      </Card>
      <ListGroup>
        <SwitchRow
          icon={me.discoverable ? 'eye-outline' : 'eye-off-outline'}
          title={t('account.profile.discoverable')}
          detail={t(me.discoverable ? 'account.profile.shownToAll' : 'account.profile.shownToFew')}
          value={me.discoverable}
          onChange={(discoverable) => saveProfile({ ...profile, discoverable })}
        />
      </ListGroup>
      <ProfileDetails profile={profile} />
      <Section title={t('account.profile.neverShown')}>
        <ListGroup>
          <ListRow icon="email-outline" tone="navy" title={t('auth.email')} detail={me.email} />
          <ListRow
            icon="qrcode"
            title={t('common.tabs.Badge')}
            detail={dotted(
              t(`common.categories.${me.category}`),
              t('badge.number', { number: me.badgeNumber }),
            )}
            onPress={() => go('Badge')}
          />
          <ListRow
            icon="school-outline"
            tone="green"
            title={t('more.cme')}
            detail={cme && t('cme.shortHours', { hours: cme.totalHours })}
            onPress={() => go('Cme')}
          />
        </ListGroup>
      </Section>
    </Screen>
  );
}
