import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ConfirmSheet} from '../../../../components/Sheet/ConfirmSheet';
import type {BandRemoval} from '../hooks/useBandRemoval';

export function BandRemovalSheet({
  removal,
}: {
  removal: BandRemoval;
}): ReactElement {
  const {t} = useTranslation();
  return (
    <ConfirmSheet
      isDestructive
      isOpen={removal.pending !== null}
      title={t('editor.bandRemoval.title', {name: removal.pending?.name})}
      message={t('editor.bandRemoval.message', {
        count: removal.pending?.bandCount ?? 0,
      })}
      confirmLabel={t('editor.remove')}
      onConfirm={removal.confirmRemoval}
      onClose={removal.cancelRemoval}
    />
  );
}
