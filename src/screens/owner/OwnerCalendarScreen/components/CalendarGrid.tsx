import {useMemo, type ReactElement, type RefObject} from 'react';
import {ScrollView, View} from 'react-native';
import Animated, {
  useAnimatedScrollHandler,
  useSharedValue,
} from 'react-native-reanimated';
import type {OwnerCalendar} from '../../../../../domain/api/ownerCalendar';
import {formatDay} from '../../../../../domain/rules/format';
import type {PitchRun} from '../../../../../domain/rules/selection';
import {parseDayStart} from '../../../../../domain/rules/time';
import {useBottomPadding} from '../../../../components/Screen/useBottomPadding';
import {useRefreshControl} from '../../../../components/Screen/useRefreshControl';
import {useScreenWidth} from '../../../../components/Screen/useScreenWidth';
import {BusyOverlay} from '../../../../components/State/BusyOverlay';
import {LAYOUT} from '../../../../constants/theme';
import {useGridScroll} from '../hooks/useGridScroll';
import type {CalendarEntry} from '../utils/entries';
import {
  CELL_MARGIN,
  getColumnWidth,
  TIME_AXIS_WIDTH,
} from '../utils/gridLayout';
import {toGridRow} from '../utils/gridRows';
import {NowMarker} from './NowMarker';
import {PitchColumn} from './PitchColumn';
import {PitchHeaders} from './PitchHeaders';
import {TimeAxis} from './TimeAxis';

const END_PADDING = LAYOUT.gutter - CELL_MARGIN;
const INITIAL_COLUMN_COUNT = 4;

interface CalendarGridProps {
  calendar: OwnerCalendar;
  /** `calendar` still belongs to the previous date. */
  isSwitching: boolean;
  entries: CalendarEntry[];
  now: number;
  selection: PitchRun | null;
  /** The time at the top edge, in milliseconds after the day's start. It persists across a change of date. */
  scrollTimeRef: RefObject<number>;
  onSlotPress(slot: PitchRun): void;
  onEntryPress(entry: CalendarEntry): void;
  onRefresh(): Promise<unknown>;
}

/** Time rows by pitch columns. The pitch names and the time axis stay in view while it scrolls. */
export function CalendarGrid({
  calendar,
  isSwitching,
  selection,
  scrollTimeRef,
  onRefresh,
  ...columnProps
}: CalendarGridProps): ReactElement {
  const {now} = columnProps;
  const rows = useMemo(() => calendar.rows.map(toGridRow), [calendar.rows]);
  const screenWidth = useScreenWidth();
  const columnWidth = getColumnWidth(
    screenWidth - TIME_AXIS_WIDTH - END_PADDING,
    calendar.pitches.length,
  );
  const paddingBottom = useBottomPadding();
  const refreshControl = useRefreshControl(onRefresh);
  const dayStart = parseDayStart(calendar.date);
  const scrollProps = useGridScroll(rows, dayStart, scrollTimeRef, selection);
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
        <View
          role="group"
          aria-label={formatDay(dayStart)}
          aria-busy={isSwitching}
          className="mt-3 flex-row">
          <TimeAxis rows={rows} />
          <NowMarker rows={rows} now={now} />
          <Animated.FlatList
            horizontal
            data={calendar.pitches}
            initialNumToRender={INITIAL_COLUMN_COUNT}
            maxToRenderPerBatch={1}
            windowSize={3}
            bounces={false}
            showsHorizontalScrollIndicator={false}
            onScroll={handleHorizontalScroll}
            contentContainerStyle={{paddingRight: END_PADDING}}
            renderItem={({item: pitch}) => (
              <PitchColumn
                {...columnProps}
                pitch={pitch}
                rows={rows}
                width={columnWidth}
                selection={selection?.pitchId === pitch.id ? selection : null}
              />
            )}
          />
          {isSwitching && <BusyOverlay />}
        </View>
      </ScrollView>
    </>
  );
}
