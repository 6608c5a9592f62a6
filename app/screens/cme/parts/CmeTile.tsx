import { useTranslation } from 'react-i18next';
import { StatTile } from '~/components/StatTile';
import { useGo } from '~/navigation/hooks';
import { useCme } from '~/store/api/cme';

export function CmeTile() {
  const { t } = useTranslation();
  const go = useGo();
  const cme = useCme().data;
  return (
    <StatTile
      icon="school"
      tone="green"
      value={cme ? t('cme.shortHours', { hours: cme.totalHours }) : '–'}
      label={cme?.pendingHours ? t('cme.tilePending', { hours: cme.pendingHours }) : t('cme.tile')}
      onPress={() => go('Cme')}
    />
  );
}
