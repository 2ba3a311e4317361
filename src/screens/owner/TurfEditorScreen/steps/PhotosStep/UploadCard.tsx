import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../../../components/Button/Button';
import {IconButton} from '../../../../../components/Button/IconButton';
import {Card} from '../../../../../components/Card/Card';
import {ProgressBar} from '../../../../../components/Control/ProgressBar';
import {CloseGlyph} from '../../../../../components/Icon/glyphs';
import {FieldError} from '../../../../../components/Input/Field';
import {Photo} from '../../../../../components/Photo/Photo';
import {AppText} from '../../../../../components/Text/AppText';
import type {PhotoUpload} from '../../hooks/usePhotoUploads';

interface UploadCardProps {
  upload: PhotoUpload;
  onRetry(): void;
  onDismiss(): void;
}

export function UploadCard({
  upload: {photo, progress, failure},
  onRetry,
  onDismiss,
}: UploadCardProps): ReactElement {
  const {t} = useTranslation();
  const percent = Math.round(100 * progress);
  return (
    <Card isPadded={false} className="gap-2 p-2">
      <View className="flex-row items-center gap-3">
        <Photo uri={photo.previewUri} className="h-16 w-16 rounded-2xl" />
        {failure ? (
          <>
            <View className="flex-1">
              <AppText variant="label">{t('editor.photos.failed')}</AppText>
              <FieldError message={failure.message} />
            </View>
            <IconButton
              icon={CloseGlyph}
              variant="plain"
              label={t('editor.photos.dismiss')}
              onPress={onDismiss}
            />
          </>
        ) : (
          <View
            accessible
            role="progressbar"
            aria-label={t('editor.photos.upload')}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={percent}
            className="flex-1 gap-2 pr-3">
            <AppText variant="label">
              {progress > 0
                ? t('editor.photos.uploading', {percent})
                : t('editor.photos.waiting')}
            </AppText>
            <ProgressBar fraction={progress} />
          </View>
        )}
      </View>
      {failure?.isRetryable && (
        <Button
          label={t('common.retry')}
          variant="tonal"
          isCompact
          onPress={onRetry}
        />
      )}
    </Card>
  );
}
