import type {Coordinates} from '../../../../domain/rules/geo';
import {usePlaceStore} from '../../../store/placeStore';
import {usePosition} from './usePosition';

/** The point from which distances are measured: the chosen place, or else the device's position. */
export function useOrigin(): Coordinates | undefined {
  const selectedPlace = usePlaceStore(state => state.selectedPlace);
  const {data: position} = usePosition();
  return selectedPlace ?? position;
}
