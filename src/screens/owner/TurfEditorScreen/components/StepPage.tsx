import {useNavigation} from '@react-navigation/native';
import type {ComponentType, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Screen} from '../../../../components/Screen/Screen';
import {AppText} from '../../../../components/Text/AppText';
import type {StackNavigation} from '../../../../models/navigation';
import {EDITOR_STEPS, type EditorStep} from '../../../../models/turfEditor';
import {useAndroidBack} from '../../../../utils/hooks/useAndroidBack';
import type {TurfEditor} from '../hooks/useTurfEditor';
import {HoursStep} from '../steps/HoursStep';
import {LocationStep} from '../steps/LocationStep';
import {TurfNameStep} from '../steps/TurfNameStep';
import {PhotosStep} from '../steps/PhotosStep';
import {PitchesStep} from '../steps/PitchesStep';
import {PricesStep} from '../steps/PricesStep';
import {SportsStep} from '../steps/SportsStep';
import {StepFooter} from './StepFooter';
import {StepHeader} from './StepHeader';
import {UnsavedNotice} from './UnsavedNotice';

const STEP_COMPONENTS: Record<EditorStep, ComponentType<TurfEditor>> = {
  name: TurfNameStep,
  location: LocationStep,
  sports: SportsStep,
  pitches: PitchesStep,
  hours: HoursStep,
  prices: PricesStep,
  photos: PhotosStep,
};

interface StepPageProps {
  editor: TurfEditor;
  step: EditorStep;
  /** The editor reopened at this step with unsaved changes. */
  isResumed: boolean;
}

export function StepPage({
  editor,
  step,
  isResumed,
}: StepPageProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation<StackNavigation>();
  const {steps, form} = editor;
  const stepIndex = EDITOR_STEPS.indexOf(step);
  const StepFields = STEP_COMPONENTS[step];
  const closeEditor = (): void =>
    navigation.popTo('Tabs', undefined, {merge: true});

  function goBack(): void {
    if (!steps.isGuided) {
      steps.openOverview();
    } else if (stepIndex > 0) {
      steps.openGuidedStep(stepIndex - 1);
    } else {
      closeEditor();
    }
  }
  useAndroidBack(goBack);

  return (
    <Screen
      header={
        <StepHeader
          turfName={form.values.name}
          stepNumber={steps.isGuided ? stepIndex + 1 : null}
          onBack={goBack}
          onClose={closeEditor}
        />
      }
      footer={<StepFooter editor={editor} step={step} />}>
      {isResumed && (
        <UnsavedNotice editor={editor} message={t('editor.unsaved.resumed')} />
      )}
      <View className="gap-1">
        <AppText role="heading" variant="heading">
          {t(`editor.${step}.heading`)}
        </AppText>
        <AppText tone="soft">{t(`editor.${step}.intro`)}</AppText>
      </View>
      <StepFields {...editor} />
    </Screen>
  );
}
