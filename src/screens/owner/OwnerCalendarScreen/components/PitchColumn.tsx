import {memo, type ReactElement} from 'react';
import {View} from 'react-native';
import type {OwnerCalendar} from '../../../../../domain/api/ownerCalendar';
import type {CalendarRow} from '../../../../../domain/rules/calendar';
import type {PitchRun} from '../../../../../domain/rules/selection';
import {isOverlapping} from '../../../../../domain/rules/time';
import {isRunOccupied, type CalendarEntry} from '../utils/entries';
import {getCellFrame, ROW_HEIGHT} from '../utils/gridLayout';
import {EntryCell} from './EntryCell';
import {FreeSlotCell} from './FreeSlotCell';

interface PitchColumnProps {
  pitch: OwnerCalendar['pitches'][number];
  rows: CalendarRow[];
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
  return (
    <View style={{width, height: rows.length * ROW_HEIGHT}}>
      {cells.map(cell =>
        'kind' in cell ? (
          <EntryCell
            key={cell.start}
            {...getCellFrame(rows, cell)}
            entry={cell}
            pitchName={pitch.name}
            columnWidth={width}
            onPress={onEntryPress}
          />
        ) : (
          <FreeSlotCell
            key={cell.start}
            {...getCellFrame(rows, cell)}
            row={cell}
            pitch={pitch}
            isPast={cell.end <= now}
            isSelected={!!selection && isOverlapping(selection, cell)}
            onPress={onSlotPress}
          />
        ),
      )}
    </View>
  );
});
