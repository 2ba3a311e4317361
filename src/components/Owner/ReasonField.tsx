import type {ReactElement} from 'react';
import {useController, type Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {ReasonValues} from '../../utils/hooks/Owner/useReasonForm';
import {Chip} from '../Chip/Chip';
import {ChipRow} from '../Chip/ChipRow';
import {FormTextField} from '../Input/FormTextField';

const PRESET_REASONS = [
  'rain',
  'maintenance',
  'powerCut',
  'tournament',
  'coaching',
] as const;

interface ReasonFieldProps {
  control: Control<ReasonValues>;
  hint: string;
}

/** A text field with chips that fill in the common reasons. */
export function ReasonField({control, hint}: ReasonFieldProps): ReactElement {
  const {t} = useTranslation();
  const {field} = useController({control, name: 'reason'});
  return (
    <View className="gap-3">
      <FormTextField
        control={control}
        name="reason"
        label={t('calendar.reason.label')}
        placeholder={t('calendar.reason.placeholder')}
        hint={hint}
      />
      <ChipRow>
        {PRESET_REASONS.map(key => t(`calendar.reason.presets.${key}`)).map(
          reason => (
            <Chip
              key={reason}
              label={reason}
              isSelected={field.value === reason}
              onPress={() => field.onChange(reason)}
            />
          ),
        )}
      </ChipRow>
    </View>
  );
}
