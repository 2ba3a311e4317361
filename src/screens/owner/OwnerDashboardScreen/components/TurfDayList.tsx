import {memo, type ReactNode} from 'react';
import type {Dashboard} from '../../../../../domain/api/ownerReports';
import {useDeferredItems} from '../../../../components/State/useDeferredMount';
import {TurfDayCard} from './TurfDayCard';

const VISIBLE_TURF_COUNT = 2;

interface TurfDayListProps {
  turfs: Dashboard['turfs'];
  onCounterBookingPress(blockId: string): void;
}

export const TurfDayList = memo(function TurfDayListContent({
  turfs,
  onCounterBookingPress,
}: TurfDayListProps): ReactNode {
  const mountedTurfs = useDeferredItems(turfs, VISIBLE_TURF_COUNT);
  return mountedTurfs.map(turf => (
    <TurfDayCard
      key={turf.id}
      turf={turf}
      onCounterBookingPress={onCounterBookingPress}
    />
  ));
});
