import {zodResolver} from '@hookform/resolvers/zod';
import {useState} from 'react';
import {useForm, type UseFormReturn} from 'react-hook-form';
import {priceBandSchema} from '../../../../../../domain/api/turfs';
import {findTurfErrors} from '../../../../../../domain/rules/publishing';
import type {PriceBand} from '../../../../../../domain/rules/schedule';
import type {TurfValues} from '../../../../../models/turfEditor';
import type {TurfForm} from '../../hooks/useTurfForm';
import {ALL_DAY} from './bands';

/** NaN shows as an empty price field and fails validation. */
export const BLANK_BAND: PriceBand = {
  sport: '',
  weekdays: [],
  ...ALL_DAY,
  pricePerHour: NaN,
  pitchId: null,
};

export interface BandForm {
  form: UseFormReturn<PriceBand>;
  band: PriceBand;
  isOpen: boolean;
  isNew: boolean;
  overlapError: string | undefined;
  /** An `index` after the last band adds a new one. */
  openBand(band: PriceBand, index: number): void;
  closeBand(): void;
  saveBand(): void;
  removeBand(): void;
}

/** The error that the turf would have if `band` were added to its bands. */
export function findOverlapError(
  turf: TurfValues,
  band: PriceBand,
): string | undefined {
  const errors = findTurfErrors(
    {...turf, status: 'draft', priceBands: [...turf.priceBands, band]},
    [],
  );
  return errors[`priceBands.${turf.priceBands.length}`];
}

/** Edits one price band, which reaches the turf's form only when it is valid. */
export function useBandForm({values, updateValues}: TurfForm): BandForm {
  const [bandIndex, setBandIndex] = useState<number | null>(null);
  const form = useForm<PriceBand>({
    resolver: zodResolver(priceBandSchema),
    defaultValues: BLANK_BAND,
  });
  const band = form.watch();
  const {priceBands} = values;
  const otherBands = priceBands.filter((_, index) => index !== bandIndex);
  const isNew = bandIndex === priceBands.length;
  const overlapError = findOverlapError(
    {...values, priceBands: otherBands},
    band,
  );

  function commitBands(bands: PriceBand[]): void {
    updateValues({priceBands: bands});
    setBandIndex(null);
  }

  return {
    form,
    band,
    isOpen: bandIndex !== null,
    isNew,
    overlapError,
    openBand(initialBand, index) {
      form.reset(initialBand);
      setBandIndex(index);
    },
    closeBand: () => setBandIndex(null),
    removeBand: () => commitBands(otherBands),
    saveBand: form.handleSubmit(validBand => {
      if (!overlapError) {
        commitBands(
          isNew
            ? [...priceBands, validBand]
            : priceBands.map((other, index) =>
                index === bandIndex ? validBand : other,
              ),
        );
      }
    }),
  };
}
