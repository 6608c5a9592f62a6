import { WALLETS, type Wallet } from '@brassard/domain/badge/wallets';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '~/components/form/ActionButton';
import { ListGroup, ListRow } from '~/components/ListRow';
import { Sheet } from '~/components/Sheet';
import { toastError } from '~/screens/errors';
import { deviceWallet } from '~/services/wallet';
import { useAddToWallet } from '~/store/api/badge';

export function WalletButton() {
  const { t } = useTranslation();
  const adding = useAddToWallet();
  const [isChoosing, setChoosing] = useState(false);

  function add(wallet: Wallet | undefined) {
    setChoosing(!wallet);
    if (wallet) adding.mutate(wallet, { onError: toastError });
  }

  return (
    <>
      <ActionButton
        label={t('badge.addToWallet')}
        icon="wallet-outline"
        busy={adding.isPending}
        onPress={() => add(deviceWallet())}
      />
      {isChoosing && (
        <Sheet title={t('badge.whichWallet')} onClose={() => setChoosing(false)}>
          <ListGroup>
            {WALLETS.map((wallet) => (
              <ListRow
                key={wallet}
                icon={wallet === 'apple' ? 'apple' : 'google'}
                title={t(`badge.wallets.${wallet}.name`)}
                detail={t(`badge.wallets.${wallet}.detail`)}
                onPress={() => add(wallet)}
              />
            ))}
          </ListGroup>
        </Sheet>
      )}
    </>
  );
}
