import type { BadgeHolder } from '@brassard/domain/cme/staffSchemas';
import { useTranslation } from 'react-i18next';
import { CATEGORY_TONES } from '~/components/badge/BadgeCard';
import { Outcome, type OutcomeProps } from '~/components/cme/Outcome';
import { Row } from '~/components/Stack';
import { Tag } from '~/components/Tag';
import { errorText } from '~/screens/errors';
import { isRefusal } from '~/store/errors';
import { useWhen } from '../../../useWhen';
import { AttendeeCard } from './AttendeeCard';

export function BadgeVerdict({ holder, error }: { holder: BadgeHolder | undefined; error: unknown }) {
  const { t } = useTranslation();
  const { inSentence } = useWhen();

  if (!holder) {
    return isRefusal(error) ? (
      <Outcome
        tone="red"
        icon="qrcode-remove"
        title={t('cme.staff.badge.unknown')}
        message={t('cme.staff.badge.unknownHint')}
      />
    ) : (
      <Outcome
        tone="amber"
        icon="cloud-alert-outline"
        title={t('cme.staff.badge.unchecked')}
        message={errorText(error)}
      />
    );
  }
  const { name, profileName, category, withdrawnAt } = holder;
  const verdict: OutcomeProps = withdrawnAt
    ? {
        tone: 'red',
        icon: 'account-cancel',
        title: t('cme.staff.badge.void'),
        message: t('cme.staff.badge.withdrawnOn', { moment: inSentence(withdrawnAt) }),
      }
    : { tone: 'green', icon: 'check-decagram', title: t('cme.staff.badge.valid') };

  return (
    <Outcome {...verdict}>
      <AttendeeCard person={holder}>
        <Row wrap gap="xs">
          <Tag tone={CATEGORY_TONES[category]} label={t(`common.categories.${category}`)} />
          {profileName !== name && (
            <Tag tone="muted" label={t('cme.staff.badge.shownAs', { name: profileName })} />
          )}
        </Row>
      </AttendeeCard>
    </Outcome>
  );
}
