import { badgeQuerySchema } from '@brassard/domain/cme/staffSchemas';
import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Checking } from '~/components/cme/Checking';
import { ActionButton } from '~/components/form/ActionButton';
import { TextEntry } from '~/components/form/TextEntry';
import { useSchemaForm } from '~/components/form/useSchemaForm';
import { Screen } from '~/components/Screen';
import { useParams } from '~/navigation/hooks';
import { useBadgeLookUp, useWorkshops } from '~/store/api/cmeStaff';
import { ScanOrType } from '../parts/ScanOrType';
import { useCamera } from '../parts/useCamera';
import { AddForm } from './parts/AddForm';
import { BadgeVerdict } from './parts/BadgeVerdict';
import { useReason } from './parts/useReason';
import { WorkshopChoice } from './parts/WorkshopChoice';

export function BadgeScanScreen() {
  const { t } = useTranslation();
  const [sessionId, setSessionId] = useState(useParams<'StaffBadgeScan'>()?.sessionId);
  const [isTyping, setTyping] = useState(false);
  const camera = useCamera(!isTyping);
  const lookUp = useBadgeLookUp();
  const { control, handleSubmit, reset } = useSchemaForm(badgeQuerySchema, { number: '' });
  const reason = useReason(t('cme.staff.addReasonHint'), t('cme.staff.badge.reason'));
  const workshops = useWorkshops(useIsFocused()).data?.filter(({ cancelled }) => !cancelled) ?? [];
  const workshop = workshops.find(({ id }) => id === sessionId);
  const holder = lookUp.data;
  const lookUpTyped = () => handleSubmit(({ number }) => lookUp.mutate(number))();
  const choice = workshops.length > 0 && (
    <WorkshopChoice workshops={workshops} chosen={workshop} onChoose={setSessionId} />
  );

  function nextBadge() {
    // A number that found nobody stays, to be corrected.
    if (holder) reset();
    lookUp.reset();
  }

  return (
    <Screen title={t('cme.staff.scanBadges')}>
      {lookUp.isIdle && (
        <>
          {workshop && choice}
          <ScanOrType
            camera={camera}
            subject="badge"
            isTyping={isTyping}
            onTyping={setTyping}
            onRead={lookUp.mutate}
          >
            <TextEntry
              control={control}
              name="number"
              label={t('cme.staff.badge.number')}
              autoCapitalize="characters"
              autoCorrect={false}
              autoFocus
              enterKeyHint="search"
              onSubmitEditing={lookUpTyped}
            />
            <ActionButton label={t('cme.staff.badge.check')} onPress={lookUpTyped} />
          </ScanOrType>
        </>
      )}
      {lookUp.isPending && <Checking />}
      {(lookUp.isSuccess || lookUp.isError) && (
        <>
          <BadgeVerdict holder={holder} error={lookUp.error} />
          {holder?.withdrawnAt === null && choice}
          {holder?.withdrawnAt === null && workshop && (
            <AddForm
              workshop={workshop}
              registrantId={holder.registrantId}
              reason={reason}
              onAdded={nextBadge}
            />
          )}
          <ActionButton
            label={t(holder ? 'cme.staff.badge.next' : 'cme.tryAgain')}
            look="outlined"
            onPress={nextBadge}
          />
        </>
      )}
    </Screen>
  );
}
