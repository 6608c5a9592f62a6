import { useTranslation } from 'react-i18next';
import { Ornament } from '~/components/largeText';
import { ListGroup, ListRow } from '~/components/ListRow';
import { useGo } from '~/navigation/hooks';
import { useMe } from '~/store/api/account';
import { useExhibitors } from '~/store/api/exhibitors';
import { FirmLogo } from '../../exhibitors/parts/FirmLogo';

/** A rep's way to their booth's page, with what it still lacks. */
export function OwnBooth() {
  const { t } = useTranslation();
  const go = useGo();
  const { exhibitorId } = useMe();
  const firm = useExhibitors().data?.exhibitor(exhibitorId);
  if (!firm) return null;
  const errand = !firm.description ? 'describe' : !firm.logoPath ? 'addLogo' : 'edit';
  return (
    <ListGroup>
      <ListRow
        leading={
          <Ornament>
            <FirmLogo firm={firm} size={44} />
          </Ornament>
        }
        title={firm.name}
        detail={t(`home.booth.${errand}`)}
        onPress={() => go('MyBooth')}
      />
    </ListGroup>
  );
}
