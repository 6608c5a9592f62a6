import { useTranslation } from 'react-i18next';
import { Sheet } from '~/components/Sheet';
import { Column, Row } from '~/components/Stack';
import { Txt } from '~/components/Txt';
import { DownloadButton } from '../../parts/DownloadButton';

const EXPORTS = ['cme', 'attendance'] as const;
const FORMATS = Object.entries({ xlsx: 'Excel', csv: 'CSV' });

export function ExportSheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  return (
    <Sheet title={t('cme.staff.export.action')} onClose={onClose}>
      {EXPORTS.map((name) => (
        <Column key={name} gap="xs" role="group" aria-label={t(`cme.staff.export.${name}.title`)}>
          <Txt weight="bold">{t(`cme.staff.export.${name}.title`)}</Txt>
          <Txt size="small" colour="muted">
            {t(`cme.staff.export.${name}.detail`)}
          </Txt>
          <Row wrap>
            {FORMATS.map(([extension, label]) => (
              <DownloadButton key={label} label={label} compact grow path={`/staff/${name}.${extension}`} />
            ))}
          </Row>
        </Column>
      ))}
    </Sheet>
  );
}
