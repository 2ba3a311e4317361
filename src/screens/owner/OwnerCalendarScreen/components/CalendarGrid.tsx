import {useMemo, type ReactElement} from 'react';
import {ScrollView, useWindowDimensions, View} from 'react-native';
import Animated, {
  useAnimatedScrollHandler,
  useSharedValue,
} from 'react-native-reanimated';
import type {OwnerCalendar} from '../../../../../domain/api/ownerCalendar';
import {parseInterval} from '../../../../../domain/rules/time';
import {useBottomClearance} from '../../../../components/Screen/useBottomClearance';
import {useRefreshControl} from '../../../../components/Screen/useRefreshControl';
import {LAYOUT} from '../../../../constants/theme';
import type {PitchInterval} from '../../../../utils/helpers/blocks';
import {useGridScroll} from '../hooks/useGridScroll';
import type {CalendarEntry} from '../utils/entries';
import {
  CELL_MARGIN,
  getColumnWidth,
  TIME_AXIS_WIDTH,
} from '../utils/gridLayout';
import {NowMarker} from './NowMarker';
import {PitchColumn} from './PitchColumn';
import {PitchHeaders} from './PitchHeaders';
import {TimeAxis} from './TimeAxis';

const END_PADDING = LAYOUT.gutter - CELL_MARGIN;

interface CalendarGridProps {
  calendar: OwnerCalendar;
  entries: CalendarEntry[];
  now: number;
  selection: PitchInterval | null;
  onSlotPress(slot: PitchInterval): void;
  onEntryPress(entry: CalendarEntry): void;
  onRefresh(): Promise<unknown>;
}

/** Time rows by pitch columns. The pitch names and the time axis stay in view while it scrolls. */
export function CalendarGrid({
  calendar,
  selection,
  onRefresh,
  ...columnProps
}: CalendarGridProps): ReactElement {
  const {now} = columnProps;
  const rows = useMemo(
    () => calendar.rows.map(row => ({...row, ...parseInterval(row)})),
    [calendar.rows],
  );
  const screenWidth = Math.min(useWindowDimensions().width, LAYOUT.columnWidth);
  const columnWidth = getColumnWidth(
    screenWidth - TIME_AXIS_WIDTH - END_PADDING,
    calendar.pitches.length,
  );
  const paddingBottom = useBottomClearance();
  const refreshControl = useRefreshControl(onRefresh);
  const scrollProps = useGridScroll(rows, now, selection);
  const scrollX = useSharedValue(0);
  const handleHorizontalScroll = useAnimatedScrollHandler(event => {
    scrollX.set(event.contentOffset.x);
  });

  return (
    <>
      <PitchHeaders
        pitches={calendar.pitches}
        columnWidth={columnWidth}
        scrollX={scrollX}
      />
      <ScrollView
        {...scrollProps}
        refreshControl={refreshControl}
        contentContainerStyle={{paddingBottom}}>
        <View className="mt-1 flex-row">
          <TimeAxis rows={rows} />
          <Animated.ScrollView
            horizontal
            bounces={false}
            showsHorizontalScrollIndicator={false}
            onScroll={handleHorizontalScroll}
            contentContainerStyle={{paddingRight: END_PADDING}}>
            {calendar.pitches.map(pitch => (
              <PitchColumn
                key={pitch.id}
                {...columnProps}
                pitch={pitch}
                rows={rows}
                width={columnWidth}
                selection={selection?.pitchId === pitch.id ? selection : null}
              />
            ))}
          </Animated.ScrollView>
          <NowMarker rows={rows} now={now} />
        </View>
      </ScrollView>
    </>
  );
}
