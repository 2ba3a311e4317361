import {useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';
import type {FreeTime} from '../../../../domain/api/turfs';

/** Returns a stable function that opens a turf, with `freeTime` preselected if given. */
export function useOpenTurf(): (
  turf: {id: string},
  freeTime?: FreeTime,
) => void {
  const navigation = useNavigation();
  return useCallback(
    (turf, freeTime) =>
      navigation.navigate('TurfDetail', {
        turfId: turf.id,
        ...(freeTime && {
          sport: freeTime.sport,
          date: freeTime.gridDate,
          start: freeTime.start,
          end: freeTime.end,
        }),
      }),
    [navigation],
  );
}
