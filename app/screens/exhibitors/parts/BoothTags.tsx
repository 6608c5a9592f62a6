import type { IndexedCongress } from '@brassard/domain/congress/indexCongress';
import type { Booth } from '@brassard/domain/exhibitors/schemas';
import { dotted } from '@brassard/domain/text/dotted';
import { Tag } from '~/components/Tag';
import { useRowTranslator } from '~/locales/useLanguage';
import { useCongress } from '~/store/api/congress';

const SHOWN_BOOTHS = 2;
const SHOWN_CODE_LENGTH = 20;

/** Some venues spell out a whole path in a code. The firm's page has it in full. */
const shortened = (code: string) =>
  code.length > SHOWN_CODE_LENGTH ? `…${code.slice(2 - SHOWN_CODE_LENGTH)}` : code;

/** A code means nothing without its hall, since halls repeat them. */
export const boothLabel = ({ code, hallId }: Booth, congress: IndexedCongress): string =>
  dotted(code, congress.hall(hallId)?.name);

export function BoothTags({ booths }: { booths: Booth[] }) {
  const t = useRowTranslator();
  const congress = useCongress();
  const labels = booths
    .map((booth) => boothLabel({ ...booth, code: shortened(booth.code) }, congress))
    .filter(Boolean);
  const more = labels.length - SHOWN_BOOTHS;
  return (
    <>
      {labels.slice(0, SHOWN_BOOTHS).map((label, index) => (
        <Tag key={index} icon="map-marker" label={label} />
      ))}
      {more > 0 && <Tag label={t('exhibitors.moreBooths', { more })} />}
    </>
  );
}
