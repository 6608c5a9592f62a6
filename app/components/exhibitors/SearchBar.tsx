import type { ComponentProps, PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { EmptyState } from '../EmptyState';
import { SearchBox } from '../form/SearchBox';
import { Column, Row } from '../Stack';
import { space } from '~/theme';

/** The search box at the top of a segment, with room for a button beside it. */
export const SearchBar = ({ children, ...box }: PropsWithChildren<ComponentProps<typeof SearchBox>>) => (
  <Row style={styles.bar}>
    <Column grow>
      <SearchBox {...box} />
    </Column>
    {children}
  </Row>
);

export function NoMatch({ onClear }: { onClear(): void }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="magnify"
      title={t('exhibitors.noMatch.title')}
      message={t('exhibitors.noMatch.search')}
      action={{ label: t('exhibitors.noMatch.showAll'), onPress: onClear }}
    />
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: space.lg, paddingTop: space.md, paddingBottom: space.xs },
});
