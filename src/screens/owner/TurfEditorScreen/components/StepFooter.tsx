import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../../components/Button/Button';
import {FieldError} from '../../../../components/Input/Field';
import {EDITOR_STEPS, type EditorStep} from '../../../../models/turfEditor';
import type {TurfEditor} from '../hooks/useTurfEditor';
import {listErrorMessages, STEP_FIELDS} from '../utils/steps';

interface StepFooterProps {
  editor: TurfEditor;
  step: EditorStep;
}

export function StepFooter({
  editor: {turf, form, steps, saver},
  step,
}: StepFooterProps): ReactElement {
  const {t} = useTranslation();
  const status = turf?.status ?? 'draft';
  const fieldNames = STEP_FIELDS[step];
  const nextIndex = EDITOR_STEPS.indexOf(step) + 1;
  const isSaving = saver.pendingStatus !== null;
  // A draft is saved from the overview, where the owner chooses whether to publish it.
  const savesOnFinish = status !== 'draft' && form.unsavedFields.length > 0;

  async function saveDraft(): Promise<void> {
    if (
      (await form.validateFields(fieldNames)) &&
      (await saver.saveTurf(status)) === 'invalid'
    ) {
      steps.openOverview();
    }
  }

  async function openNextStep(): Promise<void> {
    if (await form.validateFields(fieldNames)) {
      steps.openGuidedStep(nextIndex);
    }
  }

  async function finishStep(): Promise<void> {
    if (!(await form.validateFields(fieldNames))) {
      return;
    }
    if (!savesOnFinish || (await saver.saveTurf(status)) !== 'failed') {
      steps.openOverview();
    }
  }

  return (
    <>
      {/* The invalid field can be scrolled out of view. */}
      {listErrorMessages(form.errors, fieldNames).length > 0 && (
        <FieldError message={t('editor.fixStep')} />
      )}
      {steps.isGuided ? (
        <View className="flex-row gap-2">
          <Button
            label={t('editor.saveDraft')}
            variant="tonal"
            isLoading={isSaving}
            onPress={saveDraft}
            className="shrink"
          />
          <Button
            label={t(
              nextIndex < EDITOR_STEPS.length ? 'editor.next' : 'editor.review',
            )}
            onPress={openNextStep}
            className="grow"
          />
        </View>
      ) : (
        <Button
          label={t(savesOnFinish ? 'editor.saveChanges' : 'editor.done')}
          isLoading={isSaving}
          onPress={finishStep}
        />
      )}
    </>
  );
}
