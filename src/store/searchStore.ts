import {create} from 'zustand';
import type {Facility} from '../../domain/api/turfs';
import {useSessionStore} from './sessionStore';

export const DEFAULT_RADIUS_KM = 5;
export const MAX_RADIUS_KM = 50;
export const RADIUS_OPTIONS_KM = [DEFAULT_RADIUS_KM, 15, MAX_RADIUS_KM];
export const DURATION_OPTIONS_MINUTES = [60, 90, 120];
export const SORT_OPTIONS = ['distance', 'rating', 'price'] as const;

export interface SearchFilters {
  text: string;
  sport: string | undefined;
  /** `YYYY-MM-DD` */
  date: string | undefined;
  /** `HH:mm`. Set only together with `date`. */
  start: string | undefined;
  durationMinutes: number;
  facilities: Facility[];
  radiusKm: number;
  sort: (typeof SORT_OPTIONS)[number];
}

const CLEARED_FILTERS: Omit<SearchFilters, 'radiusKm' | 'sort'> = {
  text: '',
  sport: undefined,
  date: undefined,
  start: undefined,
  durationMinutes: 60,
  facilities: [],
};

/** The filters that Search and the map share. Home uses `sport` and `radiusKm`. */
export const useSearchStore = create<SearchFilters>(() => ({
  ...CLEARED_FILTERS,
  radiusKm: DEFAULT_RADIUS_KM,
  sort: 'distance',
}));

export function updateFilters(changes: Partial<SearchFilters>): void {
  useSearchStore.setState(changes);
}

/** Keeps the radius and the sort order, then applies `changes`. */
export function clearFilters(changes: Partial<SearchFilters> = {}): void {
  updateFilters({...CLEARED_FILTERS, ...changes});
}

useSessionStore.subscribe(({userId}, previous) => {
  if (userId !== previous.userId) {
    updateFilters(useSearchStore.getInitialState());
  }
});
