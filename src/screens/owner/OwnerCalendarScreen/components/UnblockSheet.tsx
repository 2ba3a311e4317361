import Lock1 from 'iconsax-react-nativejs/dist/esm/Lock1';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Block} from '../../../../../domain/api/ownerCalendar';
import {parseInterval} from '../../../../../domain/rules/time';
import {SwitchRow} from '../../../../components/Control/SwitchRow';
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
  const deleteMutation = useDeleteBlock(turfId);
  const [isOnlyPart, setIsOnlyPart] = useState(false);
  const wholeClosure = isOnlyPart ? null : block?.closure;

  const closeSheet = (): void => {
    deleteMutation.reset();
    setIsOnlyPart(false);
    onClose();
  };
  const removeBlock = (id: string): void =>
    deleteMutation.mutate(
      {params: {id}, query: {scope: wholeClosure ? 'closure' : 'single'}},
      {
        onSuccess: () => {
          closeSheet();
          showToast('success', t('calendar.unblock.done'));
        },
      },
    );

  return (
    <ConfirmSheet
      isOpen={!!block}
      title={t('calendar.unblock.title')}
      message={t(
        `calendar.unblock.${block?.closure ? 'closureMessage' : 'message'}`,
      )}
      confirmLabel={t('calendar.unblock.confirm')}
      cancelLabel={t('calendar.unblock.cancel')}
      isLoading={deleteMutation.isPending}
      error={
        deleteMutation.variables?.params.id === block?.id
          ? deleteMutation.error
          : null
      }
      onConfirm={() => block && removeBlock(block.id)}
      onClose={closeSheet}>
      {block && (
        <ListRow
          icon={Lock1}
          title={block.reason}
          description={
            wholeClosure
              ? formatPeriod(parseInterval(wholeClosure))
              : `${formatPeriod(parseInterval(block))}\n${block.pitchName ?? t('calendar.allPitches')}`
          }
        />
      )}
      {block?.closure && (
        <SwitchRow
          title={t('calendar.unblock.onlyPart')}
          isOn={isOnlyPart}
          onChange={setIsOnlyPart}
        />
      )}
    </ConfirmSheet>
  );
}
