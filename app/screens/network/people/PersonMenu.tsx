import type { Person } from '@brassard/domain/network/schemas';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '~/components/IconButton';
import { MenuSheet } from '~/components/MenuSheet';
import { nameOf } from '~/components/network/personWords';
import { useGo } from '~/navigation/hooks';
import { useIsBlocked } from '~/store/api/network/people';
import { useAvoiding } from './useAvoiding';
import { useConnecting } from './useConnecting';

/** A header's button for removing, blocking and reporting someone. */
export function PersonMenu({ person }: { person: Person }) {
  const { t } = useTranslation();
  const go = useGo();
  const [isOpen, setOpen] = useState(false);
  const { relation, end } = useConnecting(person);
  const { block, undo } = useAvoiding(person);
  const isBlocked = useIsBlocked(person.id);
  const name = nameOf(person);

  return (
    <>
      <IconButton icon="dots-vertical" label={t('network.person.options')} onPress={() => setOpen(true)} />
      {isOpen && (
        <MenuSheet
          title={name}
          onClose={() => setOpen(false)}
          choices={[
            relation === 'accepted' && {
              icon: 'account-minus-outline',
              title: t('network.connections.remove'),
              question: {
                title: t('network.connections.removeTitle', { name }),
                message: t('network.connections.removeHint'),
              },
              onChoose: end,
            },
            isBlocked
              ? {
                  icon: 'account-check-outline',
                  title: t('network.avoided.blocked.undo'),
                  onChoose: () => undo('blocked'),
                }
              : {
                  icon: 'account-cancel-outline',
                  tone: 'red',
                  title: t('network.block.action'),
                  question: { title: t('network.block.title', { name }), message: t('network.block.hint') },
                  onChoose: block,
                },
            {
              icon: 'flag-outline',
              tone: 'red',
              title: t('network.report.action'),
              onChoose: () => go('ReportPerson', { id: person.id }),
            },
          ]}
        />
      )}
    </>
  );
}
