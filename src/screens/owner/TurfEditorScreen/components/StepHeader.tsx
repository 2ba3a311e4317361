import ArrowLeft2 from 'iconsax-react-nativejs/dist/esm/ArrowLeft2';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {IconButton} from '../../../../components/Button/IconButton';
import {ProgressBar} from '../../../../components/Control/ProgressBar';
import {CloseGlyph} from '../../../../components/Icon/glyphs';
import {AppText} from '../../../../components/Text/AppText';
import {EDITOR_STEPS} from '../../../../models/turfEditor';

interface StepHeaderProps {
  turfName: string;
  /** Counts from 1. Null for a step that was opened from the overview. */
  stepNumber: number | null;
  onBack(): void;
  onClose(): void;
}

export function StepHeader({
  turfName,
  stepNumber,
  onBack,
  onClose,
}: StepHeaderProps): ReactElement {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <View
      className="flex-row items-center gap-4 px-gutter py-3"
      style={{marginTop: insets.top}}>
      <IconButton icon={ArrowLeft2} label={t('common.back')} onPress={onBack} />
      {stepNumber === null ? (
        <AppText
          variant="subheading"
          numberOfLines={1}
          className="flex-1 text-center">
          {turfName}
        </AppText>
      ) : (
        <View className="flex-1 gap-1.5">
          <AppText variant="small" tone="soft" className="text-center">
            {t('editor.stepCount', {
              number: stepNumber,
              total: EDITOR_STEPS.length,
            })}
          </AppText>
          <ProgressBar fraction={stepNumber / EDITOR_STEPS.length} />
        </View>
      )}
      <IconButton
        icon={CloseGlyph}
        label={t('editor.close')}
        onPress={onClose}
      />
    </View>
  );
}
