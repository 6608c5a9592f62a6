import type { ImportKind, ImportReport } from '@brassard/domain/imports/schemas';
import { useTranslation } from 'react-i18next';
import { SwitchRow } from '../form/SwitchRow';
import { ListGroup } from '../ListRow';
import { Txt } from '../Txt';

interface RemovalSwitchProps {
  kind: ImportKind;
  report: ImportReport;
  value: boolean;
  onChange(remove: boolean): void;
}

export function RemovalSwitch({ kind, report, value, onChange }: RemovalSwitchProps) {
  const { t } = useTranslation();
  if (!report.canRemove)
    return (
      <Txt size="small" colour="muted">
        {t('imports.missing.blocked')}
      </Txt>
    );
  return (
    <ListGroup>
      <SwitchRow
        title={t('imports.missing.remove', { count: report.missing })}
        detail={t(value ? `imports.missing.effect.${kind}` : 'imports.missing.stays')}
        value={value}
        onChange={onChange}
      />
    </ListGroup>
  );
}
