import {create} from 'zustand';
import {createJSONStorage, persist} from 'zustand/middleware';
import type {Place} from '../../domain/api/catalog';
import {DEFAULT_RADIUS_KM, updateFilters} from './searchStore';
import {useSessionStore} from './sessionStore';
import {userStorage} from './storage';

interface PlaceState {
  /** Null when distances are measured from the device's position, which is never stored. */
  chosenPlace: Place | null;
}

export const usePlaceStore = create(
  persist((): PlaceState => ({chosenPlace: null}), {
    name: 'place',
    storage: createJSONStorage(() => userStorage),
    skipHydration: true,
  }),
);

export function choosePlace(chosenPlace: Place | null): void {
  usePlaceStore.setState({chosenPlace});
  updateFilters({radiusKm: DEFAULT_RADIUS_KM});
}

useSessionStore.subscribe(({status}) => {
  if (status === 'signedOut' && usePlaceStore.getState().chosenPlace) {
    usePlaceStore.setState({chosenPlace: null});
  }
});
