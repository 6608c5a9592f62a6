import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { SearchBox } from '~/components/form/SearchBox';
import { SubjectBar } from '~/components/map/SubjectBar';
import { Tag } from '~/components/Tag';
import { Txt } from '~/components/Txt';
import { useAnnouncement } from '~/hooks/useAnnouncement';
import { floating, radius, space } from '~/theme';
import type { SheetProps } from '../sheets/sheetProps';
import { MapChips } from './MapChips';

interface MapBarProps extends SheetProps {
  query: string;
  onQuery(query: string): void;
}

/** The search box and chips or, once the map shows something, its name with the way back. */
export function MapBar({ guide, spotlight, steering, query, onQuery }: MapBarProps) {
  const { t } = useTranslation();
  const isIdle = steering.subject.kind === 'level';
  useAnnouncement(isIdle ? undefined : spotlight.title);
  return (
    <>
      <View aria-live={Platform.OS === 'web' ? 'polite' : 'off'} style={styles.box}>
        {isIdle ? (
          <>
            <Txt role="heading" style={styles.unseen}>
              {spotlight.title}
            </Txt>
            <SearchBox label={t('map.search.label')} value={query} onChange={onQuery} />
          </>
        ) : (
          <SubjectBar title={spotlight.title} onBack={steering.back} onClose={steering.close} />
        )}
      </View>
      {isIdle && query === '' && <MapChips plan={guide.plan} onChoose={steering.show} />}
      {guide.provisional && (
        <View style={styles.note}>
          <Tag tone="amber" icon="pencil-ruler" label={t('map.provisional')} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  box: { ...floating, marginHorizontal: space.lg, borderRadius: radius.field },
  note: { alignSelf: 'flex-start', marginHorizontal: space.lg },
  unseen: { position: 'absolute', width: 1, height: 1, overflow: 'hidden' },
});
