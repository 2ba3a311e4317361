import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import type {Sport} from '../../../../../domain/api/catalog';
import type {OwnerTurf} from '../../../../../domain/api/ownerTurfs';
import type {StackScreenProps} from '../../../../models/navigation';
import {EDITOR_STEPS, type EditorStep} from '../../../../models/turfEditor';
import type {EditorSession} from './useEditorSession';
import {useEditPersistence} from './useEditPersistence';
import {usePhotoUploads, type PhotoUploader} from './usePhotoUploads';
import {useSaveTurf, type TurfSaver} from './useSaveTurf';
import {useStepNavigation, type StepNavigation} from './useStepNavigation';
import {useTurfForm, type TurfForm} from './useTurfForm';

export interface TurfEditorOptions extends EditorSession {
  /** Undefined until a new turf is first saved. */
  turf: OwnerTurf | undefined;
  sports: Sport[];
  requestedStep: EditorStep | undefined;
}

export interface TurfEditor extends Pick<
  TurfEditorOptions,
  'turfId' | 'turf' | 'sports'
> {
  form: TurfForm;
  steps: StepNavigation;
  saver: TurfSaver;
  uploader: PhotoUploader;
}

export function useTurfEditor({
  turfId,
  turf,
  storedEdit,
  sports,
  requestedStep,
}: TurfEditorOptions): TurfEditor {
  const navigation =
    useNavigation<StackScreenProps<'TurfEditor'>['navigation']>();
  const isCreated = turf !== undefined;
  const firstStep = isCreated ? null : EDITOR_STEPS[0];
  const isDraft = !turf || turf.status === 'draft';
  const guidedStep = storedEdit && isDraft ? storedEdit.guidedStep : firstStep;

  const steps = useStepNavigation(
    requestedStep
      ? {step: requestedStep, isGuided: false}
      : {step: guidedStep, isGuided: guidedStep !== null},
  );
  const form = useTurfForm(turf, storedEdit, sports);
  const saver = useSaveTurf(turfId, turf, form);
  const uploader = usePhotoUploads(turfId, turf, saver);
  useEditPersistence(turfId, form, steps.isGuided ? steps.step : null);

  // Once the turf exists, a reload reopens it.
  useEffect(() => {
    if (isCreated) {
      navigation.setParams({turfId, step: undefined});
    }
  }, [isCreated, navigation, turfId]);

  return {turfId, turf, sports, form, steps, saver, uploader};
}
