import type { Exhibitor } from '@brassard/domain/exhibitors/schemas';
import { LogoTile } from '~/components/exhibitors/LogoTile';
import { useLogoUri } from '~/store/api/logos';

export const FirmLogo = ({ firm, size }: { firm: Pick<Exhibitor, 'name' | 'logoPath'>; size?: number }) => (
  <LogoTile name={firm.name} uri={useLogoUri(firm.logoPath)} size={size} />
);
