import { memo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { DayPicker } from '~/components/agenda/DayPicker';
import { Column, Row } from '~/components/Stack';
import { size, space } from '~/theme';
import { ClashBar } from '../mine/ClashBar';
import { DeviceTimeNote } from '../parts/DeviceTimeNote';
import type { DayProps } from '../parts/props';
import { FacetSheet, type Facet } from './FacetSheet';
import { FilterChips, MineChip } from './FilterChips';
import type { AgendaView } from './useAgendaView';

type ControlsProps = DayProps &
  Pick<AgendaView, 'setDay' | 'isMine' | 'setMine' | 'filters' | 'setFilters'> & { isSearching: boolean };

/** The days and the chips above the agenda. */
export const AgendaControls = memo(function AgendaControls(props: ControlsProps) {
  const { programme, day, now, isMine, setMine, filters, setFilters, isSearching } = props;
  const [facet, setFacet] = useState<Facet>();
  return (
    <Column gap="sm" style={styles.controls}>
      {!isSearching && (
        <DayPicker
          days={programme.days}
          today={programme.time.programmeDay(now)}
          selected={day}
          onSelect={props.setDay}
        />
      )}
      {isMine ? (
        <Row wrap style={styles.padded}>
          <MineChip isMine setMine={setMine} />
          <ClashBar {...{ programme, day, now }} />
        </Row>
      ) : (
        <FilterChips {...{ filters, setFilters, setMine, isSearching }} onOpen={setFacet} />
      )}
      <DeviceTimeNote
        asDifference
        at={programme.onDay(day)[0]?.start ?? now}
        style={[styles.padded, styles.note]}
      />
      {facet && (
        <FacetSheet
          {...{ facet, programme, filters }}
          among={isSearching ? programme.sessions : programme.onDay(day)}
          onChange={setFilters}
          onClose={() => setFacet(undefined)}
        />
      )}
    </Column>
  );
});

const styles = StyleSheet.create({
  controls: { maxWidth: size.column, paddingVertical: space.xs },
  padded: { paddingHorizontal: space.lg },
  note: { marginTop: -space.xs },
});
