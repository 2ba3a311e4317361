import {useEffect, useState} from 'react';
import {useForm, useWatch} from 'react-hook-form';
import type {OwnerTurf} from '../../../../../domain/api/ownerTurfs';
import {listPitchSports} from '../../../../../domain/rules/counter';
import type {PitchRun} from '../../../../../domain/rules/selection';
import {
  counterFormResolver,
  type CounterForm,
} from '../../../../utils/validation/counterForm';
import {getListedPrice} from '../../getListedPrice';

export interface CounterDraft {
  form: CounterForm;
  /** The sports of the selected pitch. A draft turf may have none. */
  sports: string[];
  sport: string | undefined;
  listedPrice: number;
  selectSport(sport: string): void;
}

/** The form of a new counter booking. Its price follows the selection and the sport. */
export function useCounterDraft(
  turf: OwnerTurf,
  selection: PitchRun,
): CounterDraft {
  const [selectedSport, selectSport] = useState<string>();
  const sports = listPitchSports(turf, selection.pitchId);
  const sport = sports.find(code => code === selectedSport) ?? sports[0];
  const listedPrice = getListedPrice(turf, sport, selection);
  const form = useForm({
    resolver: counterFormResolver,
    defaultValues: {
      customerName: '',
      customerPhone: '',
      amount: listedPrice,
      paidAmount: 0,
      paidMethod: null,
    },
  });
  const {control, getFieldState, getValues, setValue} = form;
  useEffect(() => setValue('amount', listedPrice), [setValue, listedPrice]);

  // A payment is for the full price until the owner types another amount.
  const amount = useWatch({control, name: 'amount'});
  useEffect(() => {
    if (getValues('paidMethod') && !getFieldState('paidAmount').isTouched) {
      setValue('paidAmount', amount);
    }
  }, [amount, getFieldState, getValues, setValue]);

  return {form, sports, sport, listedPrice, selectSport};
}
