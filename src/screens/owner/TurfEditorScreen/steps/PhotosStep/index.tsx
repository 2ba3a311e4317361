import GalleryAdd from 'iconsax-react-nativejs/dist/esm/GalleryAdd';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable} from 'react-native';
import {LIMITS} from '../../../../../../domain/rules/limits';
import {RowContent} from '../../../../../components/List/RowContent';
import {Notice} from '../../../../../components/Notice/Notice';
import type {TurfEditor} from '../../hooks/useTurfEditor';
import {PhotoGrid} from './PhotoGrid';
import {UploadCard} from './UploadCard';

export function PhotosStep({turf, uploader, saver}: TurfEditor): ReactElement {
  const {t} = useTranslation();
  return (
    <>
      {uploader.remainingCount > 0 ? (
        <Pressable
          role="button"
          disabled={saver.pendingStatus !== null}
          onPress={uploader.pickPhotos}
          className="flex-row items-center gap-3 rounded-card border border-dashed border-outline bg-surface p-4 active:opacity-70">
          <RowContent
            icon={GalleryAdd}
            title={t('editor.photos.add')}
            description={t('editor.photos.remaining', {
              count: uploader.remainingCount,
            })}
          />
        </Pressable>
      ) : (
        <Notice message={t('errors.codes.too_many_photos', LIMITS)} />
      )}
      {uploader.uploads.map(upload => (
        <UploadCard
          key={upload.id}
          upload={upload}
          onRetry={() => uploader.retryUpload(upload)}
          onDismiss={() => uploader.removeUpload(upload.id)}
        />
      ))}
      {turf && <PhotoGrid turf={turf} />}
    </>
  );
}
