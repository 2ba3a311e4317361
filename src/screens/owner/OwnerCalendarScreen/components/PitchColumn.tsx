import {memo, type ReactElement} from 'react';
import {View} from 'react-native';
import useLatestCallback from 'use-latest-callback';
import type {OwnerCalendar} from '../../../../../domain/api/ownerCalendar';
import type {PitchRun} from '../../../../../domain/rules/selection';
import {isOverlapping} from '../../../../../domain/rules/time';
import {isRunOccupied, type CalendarEntry} from '../utils/entries';
import {getCellFrame, ROW_HEIGHT} from '../utils/gridLayout';
import type {GridRow} from '../utils/gridRows';
import {EntryCell} from './EntryCell';
import {FreeSlotCell} from './FreeSlotCell';

interface PitchColumnProps {
  pitch: OwnerCalendar['pitches'][number];
  rows: GridRow[];
  entries: CalendarEntry[];
  now: number;
  width: number;
  selection: PitchRun | null;
  onSlotPress(slot: PitchRun): void;
  onEntryPress(entry: CalendarEntry): void;
}

export const PitchColumn = memo(function PitchColumnContent({
  pitch,
  rows,
  entries,
  now,
  width,
  selection,
  onSlotPress,
  onEntryPress,
}: PitchColumnProps): ReactElement {
  const pitchEntries = entries.filter(
    entry =>
      entry.pitchId === pitch.id && rows.some(row => isOverlapping(row, entry)),
  );
  const freeRows = pitch.isRemoved
    ? []
    : rows.filter(
        row => !isRunOccupied({...row, pitchId: pitch.id}, pitchEntries),
      );
  // Time order is the focus order for keyboards and screen readers.
  const cells = [...pitchEntries, ...freeRows].sort(
    (first, second) => first.start - second.start,
  );
  const pressRow = useLatestCallback((rowIndex: number) => {
    const {start, end} = rows[rowIndex]!;
    onSlotPress({start, end, pitchId: pitch.id});
  });
  // The keys are relative to the first row, so that a change of date reuses the cells.
  const gridStart = rows[0]?.start ?? 0;
  return (
    <View style={{width, height: rows.length * ROW_HEIGHT}}>
      {cells.map(cell =>
        'kind' in cell ? (
          <EntryCell
            key={cell.start - gridStart}
            {...getCellFrame(rows, cell)}
            entry={cell}
            pitchName={pitch.name}
            columnWidth={width}
            onPress={onEntryPress}
          />
        ) : (
          <FreeSlotCell
            key={cell.start - gridStart}
            {...getCellFrame(rows, cell)}
            rowIndex={rows.indexOf(cell)}
            startLabel={cell.startLabel}
            accessibilityLabel={`${cell.rangeLabel}, ${pitch.name}`}
            isOpen={cell.isOpen}
            isPast={cell.end <= now}
            isSelected={!!selection && isOverlapping(selection, cell)}
            onPress={pressRow}
          />
        ),
      )}
    </View>
  );
});
