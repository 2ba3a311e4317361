import {useNavigation} from '@react-navigation/native';
import Link21 from 'iconsax-react-nativejs/dist/esm/Link21';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ListRow} from '../../../../components/List/ListRow';
import {ConfirmSheet} from '../../../../components/Sheet/ConfirmSheet';
import {showToast} from '../../../../utils/helpers/toast';
import {useDeleteSplit} from '../../../../utils/hooks/Split/useSplit';
import {useIsOnline} from '../../../../utils/hooks/useIsOnline';

export function StopSharingRow({bookingId}: {bookingId: string}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const deleteMutation = useDeleteSplit(bookingId);
  const [isRequested, setIsRequested] = useState(false);

  function leaveScreen(): void {
    showToast('success', t('organiser.split.stop.done'));
    navigation.goBack();
  }

  return (
    <>
      <ListRow
        tone="danger"
        icon={Link21}
        title={t('organiser.split.stop.action')}
        isDisabled={!isOnline}
        onPress={() => setIsRequested(true)}
      />
      <ConfirmSheet
        isDestructive
        isOpen={isRequested}
        onClose={() => setIsRequested(false)}
        onConfirm={() =>
          deleteMutation.mutate(undefined, {onSuccess: leaveScreen})
        }
        title={t('organiser.split.stop.title')}
        message={t('organiser.split.stop.message')}
        confirmLabel={t('organiser.split.stop.action')}
        isLoading={deleteMutation.isPending}
        error={deleteMutation.error}
      />
    </>
  );
}
