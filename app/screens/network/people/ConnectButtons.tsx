import type { Person } from '@brassard/domain/network/schemas';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '~/components/ConfirmSheet';
import { ActionButton } from '~/components/form/ActionButton';
import { nameOf } from '~/components/network/personWords';
import { Row } from '~/components/Stack';
import { Tag } from '~/components/Tag';
import { useConnecting } from './useConnecting';

/** The next step towards a connection, as buttons for a row. In a list, give it the person's id as its key. */
export function ConnectButtons({ person, compact }: { person: Person; compact?: boolean }) {
  const { t } = useTranslation();
  const { relation, connect, accept, decline, end } = useConnecting(person);
  const [isDeclining, setDeclining] = useState(false);
  const name = nameOf(person);

  switch (relation) {
    case 'accepted':
      return null;
    case 'none':
      return (
        <ActionButton
          label={t('network.connections.connect')}
          aria-label={t('network.connections.connectNamed', { name })}
          icon="account-plus-outline"
          compact={compact}
          grow
          onPress={connect}
        />
      );
    case 'outgoing':
      return (
        <Row wrap style={{ flexGrow: 1, flexShrink: 1, justifyContent: 'space-between' }}>
          <Tag tone="amber" icon="clock-outline" label={t('network.connections.pending')} />
          <ActionButton
            label={t('network.connections.cancel')}
            aria-label={t('network.connections.cancelNamed', { name })}
            look="plain"
            compact
            onPress={end}
          />
        </Row>
      );
    case 'incoming':
      return (
        <>
          <ActionButton
            label={t('network.connections.decline')}
            look="outlined"
            compact={compact}
            onPress={() => setDeclining(true)}
          />
          <ActionButton
            label={t('network.connections.accept')}
            icon="check"
            compact={compact}
            grow
            onPress={accept}
          />
          {isDeclining && (
            <ConfirmSheet
              title={t('network.connections.declineTitle')}
              message={t('network.connections.declineHint', { name })}
              confirmLabel={t('network.connections.decline')}
              onConfirm={() => decline().then(() => setDeclining(false))}
              onClose={() => setDeclining(false)}
            />
          )}
        </>
      );
  }
}
