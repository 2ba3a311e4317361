import Trash from 'iconsax-react-nativejs/dist/esm/Trash';
import type {ReactElement} from 'react';
import {Controller} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {listPitchesForSport} from '../../../../../../domain/rules/schedule';
import {Button} from '../../../../../components/Button/Button';
import {IconButton} from '../../../../../components/Button/IconButton';
import {SwitchRow} from '../../../../../components/Control/SwitchRow';
import {FieldError} from '../../../../../components/Input/Field';
import {RupeeField} from '../../../../../components/Input/RupeeField';
import {Sheet} from '../../../../../components/Sheet/Sheet';
import type {TurfValues} from '../../../../../models/turfEditor';
import {useSportLabel} from '../../../../../utils/hooks/Turf/useSports';
import {ChipField} from '../../components/ChipField';
import {TimeRangeFields} from '../../components/TimeRangeFields';
import {WeekdayField} from '../../components/WeekdayField';
import {ALL_DAY, isAllDay, MORNING} from './bands';
import type {BandForm} from './useBandForm';

interface BandSheetProps {
  bandForm: BandForm;
  turf: TurfValues;
}

export function BandSheet({bandForm, turf}: BandSheetProps): ReactElement {
  const {t} = useTranslation();
  const getSportLabel = useSportLabel();
  const {form, band, overlapError} = bandForm;
  const pitches = listPitchesForSport(turf, band.sport);
  return (
    <Sheet
      isOpen={bandForm.isOpen}
      title={t('editor.band.title', {
        sport: getSportLabel(band.sport).toLowerCase(),
      })}
      onClose={bandForm.closeBand}
      footer={
        <>
          <FieldError message={overlapError} />
          <View className="flex-row items-center gap-2">
            {!bandForm.isNew && (
              <IconButton
                icon={Trash}
                variant="tonal"
                iconColor="danger"
                label={t('editor.band.remove')}
                onPress={bandForm.removeBand}
              />
            )}
            <Button
              label={t('editor.band.save')}
              isDisabled={!!overlapError}
              onPress={bandForm.saveBand}
              className="flex-1"
            />
          </View>
        </>
      }>
      <Controller
        control={form.control}
        name="pricePerHour"
        render={({field, fieldState}) => (
          <RupeeField
            ref={field.ref}
            label={t('editor.band.price')}
            value={field.value}
            error={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
      <Controller
        control={form.control}
        name="weekdays"
        render={({field, fieldState}) => (
          <WeekdayField
            label={t('editor.band.days')}
            weekdays={field.value}
            error={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
      <View className="gap-1">
        <SwitchRow
          title={t('editor.band.allDay')}
          isOn={isAllDay(band)}
          onChange={isOn => form.setValues(isOn ? ALL_DAY : MORNING)}
        />
        {!isAllDay(band) && (
          <TimeRangeFields
            from={band.from}
            to={band.to}
            fromField={{label: t('editor.band.from')}}
            toField={{label: t('editor.band.to')}}
            onChange={(from, to) => form.setValues({from, to})}
          />
        )}
      </View>
      {(pitches.length > 1 || !!band.pitchId) && (
        <ChipField
          label={t('editor.band.pitch')}
          options={[
            {value: null, label: t('editor.band.allPitches')},
            ...pitches.map(({id, name}) => ({value: id, label: name})),
          ]}
          selectedValues={[band.pitchId ?? null]}
          onPress={pitchId => form.setValues({pitchId})}
        />
      )}
    </Sheet>
  );
}
