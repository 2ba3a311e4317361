import Add from 'iconsax-react-nativejs/dist/esm/Add';
import Minus from 'iconsax-react-nativejs/dist/esm/Minus';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {IconButton} from '../Button/IconButton';
import {AppText} from '../Text/AppText';

interface StepperProps {
  label: string;
  value: number;
  min: number;
  max: number;
  step?: number;
  /** Shown instead of the bare number, such as "24 hours". */
  valueText?: string;
  onChange(value: number): void;
}

export function Stepper({
  label,
  value,
  min,
  max,
  step = 1,
  valueText,
  onChange,
}: StepperProps): ReactElement {
  const {t} = useTranslation();
  return (
    <View className="flex-row items-center gap-2">
      <AppText variant="label" className="flex-1">
        {label}
      </AppText>
      <IconButton
        icon={Minus}
        variant="tonal"
        label={t('common.stepper.decrease', {label})}
        isDisabled={value <= min}
        onPress={() => onChange(Math.max(min, value - step))}
      />
      <AppText
        variant="cardTitle"
        aria-live="polite"
        className="min-w-8 text-center">
        {valueText ?? value}
      </AppText>
      <IconButton
        icon={Add}
        variant="tonal"
        label={t('common.stepper.increase', {label})}
        isDisabled={value >= max}
        onPress={() => onChange(Math.min(max, value + step))}
      />
    </View>
  );
}
