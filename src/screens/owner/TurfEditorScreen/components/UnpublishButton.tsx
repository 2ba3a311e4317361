import EyeSlash from 'iconsax-react-nativejs/dist/esm/EyeSlash';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../../components/Button/Button';
import {ConfirmSheet} from '../../../../components/Sheet/ConfirmSheet';
import {useUpdateTurf} from '../../../../utils/hooks/Owner/useTurfMutations';
import type {TurfEditor} from '../hooks/useTurfEditor';

/** Changes the status only. Unsaved changes stay in the form. */
export function UnpublishButton({
  editor: {turfId, turf, saver},
}: {
  editor: TurfEditor;
}): ReactElement {
  const {t} = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const updateMutation = useUpdateTurf(turfId);

  function unpublishTurf(): void {
    updateMutation.mutate(() => ({status: 'draft'}), {
      onSuccess: updatedTurf => {
        setIsConfirming(false);
        saver.reportUpdate(updatedTurf, t('editor.unpublish.done'));
      },
    });
  }

  return (
    <>
      {turf?.status === 'published' && (
        <Button
          label={t('editor.unpublish.action')}
          icon={EyeSlash}
          variant="outlined"
          onPress={() => setIsConfirming(true)}
        />
      )}
      <ConfirmSheet
        isOpen={isConfirming}
        title={t('editor.unpublish.title')}
        message={t('editor.unpublish.message')}
        confirmLabel={t('editor.unpublish.action')}
        isLoading={updateMutation.isPending}
        error={updateMutation.error}
        onConfirm={unpublishTurf}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
