import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { SearchBox } from '~/components/form/SearchBox';
import { IconButton } from '~/components/IconButton';
import { ScreenHeader } from '~/components/ScreenHeader';
import { Column, Row } from '~/components/Stack';
import { useRowTranslator } from '~/locales/useLanguage';
import { useHardwareBack } from '~/navigation/useHardwareBack';
import { space } from '~/theme';
import { CalendarButton } from '../mine/CalendarButton';
import type { AgendaView } from './useAgendaView';

type HeaderView = Pick<AgendaView, 'query' | 'setQuery' | 'isMine' | 'asList' | 'setAsList'>;

const LAYOUT_ICONS = {
  list: 'format-list-bulleted',
  timetable: 'view-week-outline',
  timeline: 'view-day-outline',
} as const;

function SearchHeader({ query = '', setQuery }: HeaderView) {
  const t = useRowTranslator();
  useHardwareBack(() => setQuery(undefined));
  return (
    <Row gap="xs" style={styles.search}>
      <IconButton icon="arrow-left" label={t('agenda.search.close')} onPress={() => setQuery(undefined)} />
      <Column grow>
        <SearchBox autoFocus label={t('agenda.search.label')} value={query} onChange={setQuery} />
      </Column>
    </Row>
  );
}

export const AgendaHeader = memo(function AgendaHeader(view: HeaderView) {
  const t = useRowTranslator();
  if (view.query !== undefined) return <SearchHeader {...view} />;
  const other = !view.asList ? 'list' : view.isMine ? 'timeline' : 'timetable';
  const actions = (
    <>
      {view.isMine ? (
        <CalendarButton />
      ) : (
        <IconButton icon="magnify" label={t('agenda.search.open')} onPress={() => view.setQuery('')} />
      )}
      <IconButton
        icon={LAYOUT_ICONS[other]}
        label={t(`agenda.views.${other}`)}
        onPress={() => view.setAsList(!view.asList)}
      />
    </>
  );
  return <ScreenHeader root title={t('common.tabs.Agenda')} actions={actions} />;
});

const styles = StyleSheet.create({
  search: { paddingTop: space.sm, paddingLeft: space.sm, paddingRight: space.lg },
});
