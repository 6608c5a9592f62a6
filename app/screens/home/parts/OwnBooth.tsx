import { useTranslation } from 'react-i18next';
import { useGo } from '~/navigation/hooks';
import { useMe } from '~/store/api/account';
import { useExhibitors } from '~/store/api/exhibitors';
import { FirmLink } from '../../exhibitors/parts/FirmLink';

/** A rep's way to their booth's page, with what it still lacks. */
export function OwnBooth() {
  const { t } = useTranslation();
  const go = useGo();
  const { exhibitorId } = useMe();
  const firm = useExhibitors().data?.exhibitor(exhibitorId);
  if (!firm) return null;
  const errand = !firm.description ? 'describe' : !firm.logoPath ? 'addLogo' : 'edit';
  return <FirmLink firm={firm} detail={t(`home.booth.${errand}`)} onPress={() => go('MyBooth')} />;
}
