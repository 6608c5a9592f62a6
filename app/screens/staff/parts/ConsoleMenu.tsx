import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '~/components/Card';
import { Icon, type IconName } from '~/components/Icon';
import { ListGroup, ListRow } from '~/components/ListRow';
import { SectionHeading } from '~/components/SectionHeading';
import { Column, Row } from '~/components/Stack';
import { Txt } from '~/components/Txt';
import type { en } from '~/locales/en';
import { useGo, type Go } from '~/navigation/hooks';
import { space, type Tone } from '~/theme';

type Link = [name: keyof typeof en.staff.menu, icon: IconName, open: (go: Go) => void];

const QUICK_ACTIONS: Link[] = [
  ['walkIn', 'account-plus-outline', (go) => go('StaffWalkIn')],
  ['scanBadge', 'qrcode-scan', (go) => go('StaffBadgeScan')],
  ['announce', 'bullhorn-outline', (go) => go('StaffAnnouncements')],
];

const SECTIONS: Record<'day' | 'files' | 'congress', { tone: Tone; links: Link[] }> = {
  day: {
    tone: 'plum',
    links: [
      ['sessions', 'calendar-edit', (go) => go('StaffSessions')],
      ['registrants', 'account-multiple-outline', (go) => go('StaffRegistrants')],
      ['exhibitors', 'storefront-outline', (go) => go('StaffExhibitors')],
      ['workshops', 'door-open', (go) => go('StaffWorkshops')],
      ['cme', 'school-outline', (go) => go('StaffCmeTotals')],
      ['reports', 'flag-outline', (go) => go('StaffReports')],
    ],
  },
  files: {
    tone: 'navy',
    links: [
      ['importRegistrants', 'account-arrow-up-outline', (go) => go('StaffImport', { kind: 'registrants' })],
      ['importSessions', 'calendar-import', (go) => go('StaffImport', { kind: 'sessions' })],
      ['importExhibitors', 'store-plus-outline', (go) => go('StaffImport', { kind: 'exhibitors' })],
      ['importSponsors', 'medal-outline', (go) => go('StaffImport', { kind: 'sponsors' })],
      ['logos', 'image-multiple-outline', (go) => go('StaffLogos')],
      ['floorPlan', 'floor-plan', (go) => go('StaffFloorPlan')],
    ],
  },
  congress: {
    tone: 'green',
    links: [
      ['congress', 'calendar-range', (go) => go('StaffCongress')],
      ['tracks', 'palette-outline', (go) => go('StaffTracks')],
      ['stages', 'podium', (go) => go('StaffStages')],
      ['texts', 'text-box-edit-outline', (go) => go('StaffTexts')],
      ['rights', 'shield-key-outline', (go) => go('StaffRegistrants', { show: 'console' })],
      ['log', 'history', (go) => go('StaffLog')],
    ],
  },
};

export function QuickActions() {
  const { t } = useTranslation();
  const go = useGo();
  return (
    <Row wrap style={styles.actions}>
      {QUICK_ACTIONS.map(([name, icon, open]) => (
        <Card key={name} onPress={() => open(go)} style={styles.action}>
          <Icon name={icon} colour="plum" size={28} />
          <Txt size="small" weight="bold" colour="plum" centred>
            {t(`staff.menu.${name}`)}
          </Txt>
        </Card>
      ))}
    </Row>
  );
}

export function ConsoleMenu({ section, children }: PropsWithChildren<{ section: keyof typeof SECTIONS }>) {
  const { t } = useTranslation();
  const go = useGo();
  const { tone, links } = SECTIONS[section];
  return (
    <Column gap="sm">
      <SectionHeading title={t(`staff.sections.${section}`)} />
      {children}
      <ListGroup>
        {links.map(([name, icon, open]) => (
          <ListRow
            key={name}
            icon={icon}
            tone={tone}
            title={t(`staff.menu.${name}`)}
            onPress={() => open(go)}
          />
        ))}
      </ListGroup>
    </Column>
  );
}

const styles = StyleSheet.create({
  actions: { alignItems: 'stretch' },
  action: {
    flexGrow: 1,
    minWidth: '30%',
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.md,
    paddingHorizontal: space.xs,
  },
});
