import Lock1 from 'iconsax-react-nativejs/dist/esm/Lock1';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Block} from '../../../../../domain/api/ownerCalendar';
import {parseInterval} from '../../../../../domain/rules/time';
import {ListRow} from '../../../../components/List/ListRow';
import {ConfirmSheet} from '../../../../components/Sheet/ConfirmSheet';
import {formatPeriod} from '../../../../utils/helpers/ownerLabels';
import {showToast} from '../../../../utils/helpers/toast';
import {useDeleteBlock} from '../../../../utils/hooks/Owner/useBlocks';

interface UnblockSheetProps {
  turfId: string;
  /** The sheet is open while this is set. */
  block: Block | undefined;
  onClose(): void;
}

export function UnblockSheet({
  turfId,
  block,
  onClose,
}: UnblockSheetProps): ReactElement {
  const {t} = useTranslation();
  const removal = useDeleteBlock(turfId);

  const closeSheet = (): void => {
    removal.reset();
    onClose();
  };
  const removeBlock = (id: string): void =>
    removal.mutate(
      {params: {id}, query: {}},
      {
        onSuccess: () => {
          onClose();
          showToast('success', t('calendar.unblock.done'));
        },
      },
    );

  return (
    <ConfirmSheet
      isOpen={!!block}
      title={t('calendar.unblock.title')}
      message={t('calendar.unblock.message')}
      confirmLabel={t('calendar.unblock.confirm')}
      cancelLabel={t('calendar.unblock.cancel')}
      isLoading={removal.isPending}
      error={removal.error}
      onConfirm={() => block && removeBlock(block.id)}
      onClose={closeSheet}>
      {block && (
        <ListRow
          icon={Lock1}
          title={block.reason}
          description={`${formatPeriod(parseInterval(block))}\n${block.pitchName ?? t('calendar.allPitches')}`}
        />
      )}
    </ConfirmSheet>
  );
}
