import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import type {EditorStep} from '../../../../models/turfEditor';
import {deleteTurfEdit, writeTurfEdit} from '../../../../store/turfEdits';
import {showToast} from '../../../../utils/helpers/toast';
import type {TurfForm} from './useTurfForm';

/** Stores unsaved changes on the device as they are made, and shows a toast when the owner leaves. */
export function useEditPersistence(
  turfId: string,
  {baseValues, values, unsavedFields}: TurfForm,
  guidedStep: EditorStep | null,
): void {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const hasChanges = unsavedFields.length > 0;

  useEffect(() => {
    void (hasChanges
      ? writeTurfEdit(turfId, {baseValues, values, guidedStep})
      : deleteTurfEdit(turfId));
  }, [baseValues, guidedStep, hasChanges, turfId, values]);

  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => {
        if (hasChanges) {
          showToast('info', t('editor.unsaved.left'));
        }
      }),
    [hasChanges, navigation, t],
  );
}
