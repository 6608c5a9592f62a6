import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '~/components/Card';
import { Icon } from '~/components/Icon';
import { ListGroup, ListRow } from '~/components/ListRow';
import { SectionHeading } from '~/components/SectionHeading';
import { Column, Row } from '~/components/Stack';
import { Txt } from '~/components/Txt';
import { useGo } from '~/navigation/hooks';
import { space, type Tone } from '~/theme';
import { LINKS, QUICK_ACTIONS, type Section } from './consoleLinks';

const TONES: Record<Section, Tone> = { day: 'plum', files: 'navy', congress: 'green' };

export function QuickActions() {
  const { t } = useTranslation();
  const go = useGo();
  return (
    <Row wrap style={styles.actions}>
      {QUICK_ACTIONS.map(({ name, icon, screen, params }) => (
        <Card key={name} onPress={() => go(screen, params)} style={styles.action}>
          <Icon name={icon} colour="plum" size={28} />
          <Txt size="small" weight="bold" colour="plum" centred>
            {t(`staff.menu.${name}`)}
          </Txt>
        </Card>
      ))}
    </Row>
  );
}

export function ConsoleMenu({ section }: { section: Section }) {
  const { t } = useTranslation();
  const go = useGo();
  const links = LINKS[section].filter((link) => !QUICK_ACTIONS.includes(link));
  return (
    <Column gap="sm">
      <SectionHeading title={t(`staff.sections.${section}`)} />
      <ListGroup>
        {links.map(({ name, icon, screen, params }) => (
          <ListRow
            key={name}
            icon={icon}
            tone={TONES[section]}
            title={t(`staff.menu.${name}`)}
            onPress={() => go(screen, params)}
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
