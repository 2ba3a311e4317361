import Add from 'iconsax-react-nativejs/dist/esm/Add';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import useLatestCallback from 'use-latest-callback';
import {LIMITS} from '../../../../../../domain/rules/limits';
import type {Pitch} from '../../../../../../domain/rules/schedule';
import {Button} from '../../../../../components/Button/Button';
import {FieldError} from '../../../../../components/Input/Field';
import {BandRemovalSheet} from '../../components/BandRemovalSheet';
import {useBandRemoval} from '../../hooks/useBandRemoval';
import type {TurfEditor} from '../../hooks/useTurfEditor';
import {createPitch} from '../../utils/turfValues';
import {PitchCard} from './PitchCard';

export function PitchesStep({form}: TurfEditor): ReactElement {
  const {t} = useTranslation();
  const removal = useBandRemoval(form);
  const {pitches, priceBands, sports} = form.values;

  const replacePitch = useLatestCallback((pitch: Pitch) => {
    form.updateValues({
      pitches: pitches.map(other => (other.id === pitch.id ? pitch : other)),
    });
  });

  const removePitch = useLatestCallback(({id, name}: Pitch) => {
    removal.requestRemoval(name, {
      pitches: pitches.filter(pitch => pitch.id !== id),
      priceBands: priceBands.filter(band => band.pitchId !== id),
    });
  });

  return (
    <>
      <FieldError message={form.errors.pitches} />
      {pitches.map((pitch, index) => (
        <PitchCard
          key={pitch.id}
          pitch={pitch}
          number={index + 1}
          turfSports={sports}
          errors={{
            name: form.errors[`pitches.${index}.name`],
            size: form.errors[`pitches.${index}.size`],
            sports: form.errors[`pitches.${index}.sports`],
          }}
          onChange={replacePitch}
          onRemove={pitches.length > 1 ? removePitch : undefined}
        />
      ))}
      {pitches.length < LIMITS.maxPitches && (
        <Button
          label={t('editor.pitches.add')}
          icon={Add}
          variant="outlined"
          onPress={() =>
            form.updateValues({pitches: [...pitches, createPitch(pitches)]})
          }
        />
      )}
      <BandRemovalSheet removal={removal} />
    </>
  );
}
