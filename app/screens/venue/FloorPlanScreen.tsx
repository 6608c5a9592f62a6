import { MAX_DRAWINGS_MEGABYTES, MAX_LEVELS } from '@brassard/domain/venue/schemas';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Callout } from '~/components/Callout';
import { ActionButton } from '~/components/form/ActionButton';
import { ListGroup, ListRow } from '~/components/ListRow';
import { Screen } from '~/components/Screen';
import { Skeleton } from '~/components/Skeleton';
import { Row } from '~/components/Stack';
import { useIsWide } from '~/components/staff/useIsWide';
import { showToast } from '~/components/toast';
import { pickFiles } from '~/services/pickFiles';
import { useVenue } from '~/store/api/venue';
import { useUploadDrawings } from '~/store/api/venueStaff';
import { ErrorCallout } from '../errors';
import { Loaded } from '../Loaded';
import { ChoosePlanButton } from './parts/ChoosePlanButton';
import { DraftPlan } from './parts/DraftPlan';
import { DrawingProblems } from './parts/DrawingProblems';
import { PlanInUse } from './parts/PlanInUse';

export function FloorPlanScreen() {
  const { t } = useTranslation();
  const venue = useVenue();
  const upload = useUploadDrawings();
  const { data: draft, variables: files } = upload;

  async function chooseDrawings() {
    const picked = await pickFiles({ type: ['image/svg+xml'], multiple: true });
    const megabytes = picked.reduce((sum, { size }) => sum + size, 0) / 2 ** 20;
    if (picked.length > MAX_LEVELS || megabytes > MAX_DRAWINGS_MEGABYTES) {
      showToast({
        tone: 'red',
        title: t('venue.upload.tooMuch', { levels: MAX_LEVELS, megabytes: MAX_DRAWINGS_MEGABYTES }),
      });
    } else if (picked.length > 0) upload.mutate(picked);
  }

  const footer = (
    <Row wrap style={useIsWide() && styles.atRight}>
      {files && <ActionButton label={t('common.discard')} look="outlined" grow onPress={upload.reset} />}
      {draft?.version ? (
        <ChoosePlanButton choice="publish" version={draft.version} onChosen={upload.reset} />
      ) : (
        <ActionButton
          label={t(files ? 'venue.upload.again' : 'venue.upload.choose')}
          icon="file-upload-outline"
          busy={upload.isPending}
          grow
          onPress={chooseDrawings}
        />
      )}
    </Row>
  );

  // The key starts each upload at the top of the page.
  return (
    <Screen key={upload.submittedAt} title={t('venue.title')} width="wide" footer={footer}>
      {files ? (
        <>
          <ListGroup>
            <ListRow
              icon="floor-plan"
              title={t('venue.upload.drawings', { count: files.length })}
              detail={files.map(({ name }) => name).join(', ')}
            />
          </ListGroup>
          {upload.isPending && <Callout message={t('venue.upload.building')} />}
          {upload.isPending && <Skeleton cards={2} />}
          <ErrorCallout error={upload.error} onRetry={() => upload.mutate(files)} />
          {draft &&
            (draft.venue ? <DraftPlan venue={draft.venue} /> : <DrawingProblems problems={draft.problems} />)}
        </>
      ) : (
        <Loaded from={venue}>{(inUse) => <PlanInUse venue={inUse} />}</Loaded>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ atRight: { alignSelf: 'flex-end', minWidth: 320 } });
