import {useState} from 'react';
import type {TurfValues} from '../../../../models/turfEditor';
import type {TurfForm} from './useTurfForm';

type RemovalChanges = Partial<TurfValues> & Pick<TurfValues, 'priceBands'>;

export interface BandRemoval {
  pending: {name: string; bandCount: number; changes: RemovalChanges} | null;
  requestRemoval(name: string, changes: RemovalChanges): void;
  confirmRemoval(): void;
  cancelRemoval(): void;
}

/** Removes a sport or a pitch, and asks first when price bands would be removed with it. */
export function useBandRemoval({values, updateValues}: TurfForm): BandRemoval {
  const [pending, setPending] = useState<BandRemoval['pending']>(null);
  return {
    pending,
    requestRemoval(name, changes) {
      const bandCount = values.priceBands.length - changes.priceBands.length;
      if (bandCount > 0) {
        setPending({name, bandCount, changes});
      } else {
        updateValues(changes);
      }
    },
    confirmRemoval() {
      updateValues({...pending?.changes});
      setPending(null);
    },
    cancelRemoval: () => setPending(null),
  };
}
