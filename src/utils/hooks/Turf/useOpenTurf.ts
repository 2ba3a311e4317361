import {useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';
import type {FreeTime} from '../../../../domain/api/turfs';

/** Returns a stable function that opens a turf on `sport`, or with `freeTime` preselected. */
export function useOpenTurf(
  sport?: string,
): (turf: {id: string}, freeTime?: FreeTime) => void {
  const navigation = useNavigation();
  return useCallback(
    (turf, freeTime) =>
      navigation.navigate('TurfDetail', {
        turfId: turf.id,
        ...(sport && {sport}),
        ...(freeTime && {
          sport: freeTime.sport,
          date: freeTime.gridDate,
          start: freeTime.start,
          end: freeTime.end,
        }),
      }),
    [navigation, sport],
  );
}
