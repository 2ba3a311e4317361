import {useNavigation} from '@react-navigation/native';
import Trash from 'iconsax-react-nativejs/dist/esm/Trash';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {OwnerTurf} from '../../../../../domain/api/ownerTurfs';
import {Button} from '../../../../components/Button/Button';
import {ConfirmSheet} from '../../../../components/Sheet/ConfirmSheet';
import {hasErrorCode} from '../../../../models/ApiError';
import type {StackNavigation} from '../../../../models/navigation';
import {showToast} from '../../../../utils/helpers/toast';
import {useDeleteTurf} from '../../../../utils/hooks/Owner/useTurfMutations';

export function DeleteTurfButton({turf}: {turf: OwnerTurf}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation<StackNavigation>();
  const [isConfirming, setIsConfirming] = useState(false);
  const deleteMutation = useDeleteTurf(turf.id);

  function deleteTurf(): void {
    deleteMutation.mutate(undefined, {
      onSuccess: () => {
        navigation.popTo('Tabs');
        showToast('success', t('editor.delete.done', {name: turf.name}));
      },
    });
  }

  return (
    <>
      <Button
        label={t('editor.delete.action')}
        icon={Trash}
        variant="danger"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isDestructive
        isOpen={isConfirming}
        title={t('editor.delete.title')}
        message={t('editor.delete.message', {name: turf.name})}
        confirmLabel={t('editor.delete.action')}
        isLoading={deleteMutation.isPending}
        isConfirmDisabled={hasErrorCode(
          deleteMutation.error,
          'turf_has_bookings',
        )}
        error={deleteMutation.error}
        onConfirm={deleteTurf}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
