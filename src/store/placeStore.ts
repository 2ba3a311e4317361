import {create} from 'zustand';
import {createJSONStorage, persist} from 'zustand/middleware';
import type {Place} from '../../domain/api/catalog';
import {DEFAULT_RADIUS_KM, updateFilters} from './searchStore';
import {useSessionStore} from './sessionStore';
import {userStorage} from './storage';

interface PlaceState {
  /** Null when distances are measured from the device's position, which is never stored. */
  selectedPlace: Place | null;
}

export const usePlaceStore = create(
  persist((): PlaceState => ({selectedPlace: null}), {
    name: 'place',
    storage: createJSONStorage(() => userStorage),
    skipHydration: true,
  }),
);

export function setSelectedPlace(selectedPlace: Place | null): void {
  usePlaceStore.setState({selectedPlace});
  updateFilters({radiusKm: DEFAULT_RADIUS_KM});
}

useSessionStore.subscribe(({status}) => {
  if (status === 'signedOut' && usePlaceStore.getState().selectedPlace) {
    usePlaceStore.setState({selectedPlace: null});
  }
});
