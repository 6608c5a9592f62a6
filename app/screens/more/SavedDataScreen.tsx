import { useState, useTransition } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { UnsentWriteCard } from '~/components/account/UnsentWriteCard';
import { Callout } from '~/components/Callout';
import { ConfirmSheet } from '~/components/ConfirmSheet';
import { EmptyState } from '~/components/EmptyState';
import { LongList } from '~/components/list/LongList';
import { Screen } from '~/components/Screen';
import { SectionHeading } from '~/components/SectionHeading';
import { Column } from '~/components/Stack';
import { Txt } from '~/components/Txt';
import { useAccount } from '~/store/context';
import { useIsOnline, useLocalValue, useUnsentWrites } from '~/store/hooks';
import { lastFresh } from '~/store/openAccount';
import { progressOf, type Write } from '~/store/writes';
import { space } from '~/theme';
import { useWhen } from '../useWhen';

function ConnectionStatus() {
  const { t } = useTranslation();
  const { refreshAll } = useAccount();
  const isOnline = useIsOnline();
  const { inSentence } = useWhen();
  const [savedAt] = useLocalValue(lastFresh);
  const [isRefreshing, startRefresh] = useTransition();
  return (
    <Column gap="lg" style={styles.status}>
      <Callout
        tone={isOnline ? 'green' : 'amber'}
        icon={isOnline ? 'cloud-check-outline' : 'cloud-off-outline'}
        title={t(isOnline ? 'more.sync.online' : 'more.sync.offline')}
        message={
          savedAt ? t('more.sync.savedAt', { moment: inSentence(savedAt) }) : t('more.sync.neverSaved')
        }
        action={{
          label: t('more.sync.refresh'),
          busy: isRefreshing,
          onPress: () => startRefresh(refreshAll),
        }}
      />
      <Txt size="small" colour="muted">
        {t('more.sync.explanation')}
      </Txt>
      <SectionHeading title={t('more.sync.waiting')} />
    </Column>
  );
}

export function SavedDataScreen() {
  const { t } = useTranslation();
  const { outbox } = useAccount();
  const { moment } = useWhen();
  const [discarding, setDiscarding] = useState<Write>();
  const describe = (write: Write) =>
    outbox.kindOf(write)?.describe(write.payload, t) ?? t('more.sync.unknownWrite');

  return (
    <Screen title={t('more.sync.title')} scroll={false}>
      <LongList
        data={useUnsentWrites()}
        keyExtractor={({ id }) => id}
        contentContainerStyle={styles.list}
        ListHeaderComponent={<ConnectionStatus />}
        ListEmptyComponent={
          <EmptyState
            icon="check-all"
            tone="green"
            title={t('more.sync.allSent')}
            message={t('more.sync.allSentDetail')}
          />
        }
        renderItem={({ item: write }) => (
          <UnsentWriteCard
            title={describe(write)}
            madeAt={moment(write.madeAt)}
            state={write.refusal ? 'refused' : progressOf(write).state}
            reason={write.refusal?.message}
            onRetry={() => outbox.retry(write.id)}
            onDiscard={() => setDiscarding(write)}
          />
        )}
      />
      {discarding && (
        <ConfirmSheet
          title={t('more.sync.discardTitle')}
          message={describe(discarding)}
          confirmLabel={t('common.discard')}
          onConfirm={() => outbox.discard(discarding.id).then(() => setDiscarding(undefined))}
          onClose={() => setDiscarding(undefined)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: space.lg },
  status: { paddingTop: space.xs, paddingBottom: space.md },
});
