import Edit2 from 'iconsax-react-nativejs/dist/esm/Edit2';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Notice} from '../../../../components/Notice/Notice';
import {ConfirmSheet} from '../../../../components/Sheet/ConfirmSheet';
import type {TurfEditor} from '../hooks/useTurfEditor';

interface UnsavedNoticeProps {
  editor: TurfEditor;
  message: string;
}

/** Shown while the form has unsaved changes, and offers to discard them. */
export function UnsavedNotice({
  editor: {turf, form, steps},
  message,
}: UnsavedNoticeProps): ReactElement {
  const {t} = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);

  function discardChanges(): void {
    setIsConfirming(false);
    form.discardChanges();
    if (!turf) {
      steps.openGuidedStep(0);
    }
  }

  return (
    <>
      {form.unsavedFields.length > 0 && (
        <Notice
          tone="violet"
          icon={Edit2}
          message={message}
          action={{
            label: t('editor.unsaved.discard'),
            onPress: () => setIsConfirming(true),
          }}
        />
      )}
      <ConfirmSheet
        isDestructive
        isOpen={isConfirming}
        title={t('editor.unsaved.discardTitle')}
        message={t(
          turf
            ? 'editor.unsaved.discardMessage'
            : 'editor.unsaved.discardNewMessage',
        )}
        confirmLabel={t('editor.unsaved.discardConfirm')}
        cancelLabel={t('editor.unsaved.keep')}
        onConfirm={discardChanges}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
