import {useMutation} from '@tanstack/react-query';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Split} from '../../../../../domain/api/splits';
import {Button} from '../../../../components/Button/Button';
import {Field} from '../../../../components/Input/Field';
import {Notice} from '../../../../components/Notice/Notice';
import {Sheet} from '../../../../components/Sheet/Sheet';
import {AppText} from '../../../../components/Text/AppText';
import {openExternalUrl} from '../../../../platform/links';
import {showToast} from '../../../../utils/helpers/toast';
import {useAdapters} from '../../../../utils/hooks/useAdapters';

interface ShareSheetProps {
  split: Split;
  /** Null closes the sheet. */
  message: string | null;
  onClose(): void;
}

/** Shows what a message and its link disclose, before anything is shared. */
export function ShareSheet({
  split,
  message,
  onClose,
}: ShareSheetProps): ReactElement {
  const {t} = useTranslation();
  const {sharer} = useAdapters();
  const [hasBrowser, setHasBrowser] = useState(true);
  const shareMutation = useMutation({
    mutationFn: (text: string) => sharer.shareText(text),
    onSuccess: result => {
      if (result === 'copied') {
        showToast('success', t('organiser.split.copied'));
      }
      if (result !== 'dismissed') {
        onClose();
      }
    },
  });

  return (
    <Sheet
      // On iOS, an open sheet would cover the system's share sheet.
      isOpen={message !== null && !shareMutation.isPending}
      onClose={onClose}
      title={t('organiser.split.preview.title')}
      footer={
        <View className="flex-row gap-2">
          <Button
            variant="tonal"
            label={t('organiser.split.preview.openPage')}
            onPress={async () =>
              setHasBrowser(await openExternalUrl(split.url))
            }
            className="shrink"
          />
          <Button
            label={t('organiser.split.preview.send')}
            onPress={() => message && shareMutation.mutate(message)}
            className="shrink grow"
          />
        </View>
      }>
      {!hasBrowser && (
        <Notice tone="danger" message={t('account.legal.noBrowser')} />
      )}
      {shareMutation.isError && (
        <Notice tone="danger" message={t('organiser.split.preview.failed')} />
      )}
      <View accessible className="gap-1 rounded-2xl bg-lime-tint p-4">
        <AppText variant="small" tone="soft">
          {t('organiser.split.preview.payTo')}
        </AppText>
        <AppText variant="subheading">{split.upiId}</AppText>
        <AppText variant="small" tone="soft">
          {t('organiser.split.preview.privacy')}
        </AppText>
      </View>
      <Field label={t('organiser.split.preview.message')}>
        <View className="rounded-2xl rounded-br-md bg-muted px-4 py-3">
          <AppText selectable>{message}</AppText>
        </View>
      </Field>
    </Sheet>
  );
}
