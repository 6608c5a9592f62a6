import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BrandMark } from '~/components/BrandMark';
import { Icon } from '~/components/Icon';
import { Row } from '~/components/Stack';
import { HoverRow } from '~/components/staff/HoverRow';
import { SIDE_MENU_WIDTH } from '~/components/staff/useIsWide';
import { Txt } from '~/components/Txt';
import { radius, space, themedStyles, useTextScale } from '~/theme';
import { LINKS, OVERVIEW, SECTIONS, type ConsoleLink, type Section } from './consoleLinks';

interface SideMenuProps {
  current: ConsoleLink;
  onOpen(link: ConsoleLink): void;
}

/** One section is open at a time, so that the menu fits a laptop's height. */
export function SideMenu({ current, onOpen }: SideMenuProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [unfolded, unfold] = useState<Section | null>(
    SECTIONS.find((section) => LINKS[section].includes(current)) ?? 'day',
  );

  function row(link: ConsoleLink) {
    const isCurrent = link === current;
    return (
      <HoverRow
        key={link.name}
        aria-current={isCurrent && 'page'}
        onPress={() => onOpen(link)}
        style={[styles.row, isCurrent && styles.current]}
      >
        <Icon name={link.icon} size={20} colour={isCurrent ? 'plum' : 'muted'} />
        <Txt
          size="small"
          weight={isCurrent ? 'bold' : 'medium'}
          colour={isCurrent ? 'plum' : 'ink'}
          style={styles.label}
        >
          {t(`staff.menu.${link.name}`)}
        </Txt>
      </HoverRow>
    );
  }

  return (
    <ScrollView
      role="navigation"
      aria-label={t('staff.title')}
      style={[styles.menu, { width: SIDE_MENU_WIDTH * useTextScale() }]}
      contentContainerStyle={[styles.content, { paddingTop: useSafeAreaInsets().top }]}
    >
      <Row gap="md" style={styles.brand}>
        <BrandMark size={28} />
        <Txt weight="bold" style={styles.label}>
          {t('staff.title')}
        </Txt>
      </Row>
      {row(OVERVIEW)}
      {SECTIONS.map((section) => (
        <Fragment key={section}>
          <HoverRow
            aria-expanded={section === unfolded}
            onPress={() => unfold(section === unfolded ? null : section)}
            style={[styles.row, styles.section]}
          >
            <Txt size="small" weight="bold" style={styles.label}>
              {t(`staff.sections.${section}`)}
            </Txt>
            <Icon name={section === unfolded ? 'chevron-up' : 'chevron-down'} size={20} colour="muted" />
          </HoverRow>
          {section === unfolded && LINKS[section].map(row)}
        </Fragment>
      ))}
    </ScrollView>
  );
}

const useStyles = themedStyles((colours) => ({
  menu: { flexGrow: 0, borderRightWidth: 1, borderRightColor: colours.line, backgroundColor: colours.card },
  content: { paddingHorizontal: space.sm, paddingBottom: space.sm },
  brand: { minHeight: 56, paddingHorizontal: space.sm },
  row: { gap: space.sm, paddingHorizontal: space.md, paddingVertical: 2, borderRadius: radius.button },
  section: { marginTop: space.xs },
  current: { backgroundColor: colours.plumTint },
  label: { flex: 1 },
}));
