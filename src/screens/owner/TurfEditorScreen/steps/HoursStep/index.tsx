import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {turfSchema} from '../../../../../../domain/api/turfs';
import {SegmentedControl} from '../../../../../components/Control/SegmentedControl';
import {Field} from '../../../../../components/Input/Field';
import {Divider} from '../../../../../components/List/Divider';
import {ChipField} from '../../components/ChipField';
import type {TurfEditor} from '../../hooks/useTurfEditor';
import {OpeningHoursFields} from './OpeningHoursFields';

const SLOT_LENGTHS = [...turfSchema.shape.slotMinutes.values];
const COMMON_CANCEL_WINDOWS = [0, 2, 6, 12, 24, 48];

export function HoursStep({form}: TurfEditor): ReactElement {
  const {t} = useTranslation();
  const {values, baseValues, errors, updateValues} = form;
  const cancelWindows = [
    ...new Set([...COMMON_CANCEL_WINDOWS, baseValues.cancelWindowHours]),
  ].sort((first, second) => first - second);
  return (
    <>
      <OpeningHoursFields
        openingHours={values.openingHours}
        errors={errors}
        onChange={openingHours => updateValues({openingHours})}
      />
      <Divider />
      <Field
        label={t('editor.hours.slotLength')}
        hint={t(`editor.hours.slots.${values.slotMinutes}.hint`)}>
        <SegmentedControl
          label={t('editor.hours.slotLength')}
          options={SLOT_LENGTHS.map(value => ({
            value,
            label: t(`editor.hours.slots.${value}.label`),
          }))}
          value={values.slotMinutes}
          onChange={slotMinutes => updateValues({slotMinutes})}
        />
      </Field>
      <ChipField
        label={t('editor.hours.cancelWindow')}
        hint={t('editor.hours.cancelWindowHint', {
          count: values.cancelWindowHours,
        })}
        options={cancelWindows.map(value => ({
          value,
          label: t('editor.hours.cancelWindowOption', {count: value}),
        }))}
        selectedValues={[values.cancelWindowHours]}
        chipClassName="min-w-[30%] grow"
        onPress={cancelWindowHours => updateValues({cancelWindowHours})}
      />
    </>
  );
}
