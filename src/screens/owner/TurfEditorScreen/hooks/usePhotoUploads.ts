import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {v4 as createUuid} from 'uuid';
import type {OwnerTurf} from '../../../../../domain/api/ownerTurfs';
import {LIMITS} from '../../../../../domain/rules/limits';
import {ApiError, hasErrorCode} from '../../../../models/ApiError';
import type {PickedPhoto} from '../../../../platform/types';
import {getErrorMessage} from '../../../../utils/helpers/errors';
import {showToast} from '../../../../utils/helpers/toast';
import {useUploadPhoto} from '../../../../utils/hooks/Owner/useTurfMutations';
import {useAdapters} from '../../../../utils/hooks/useAdapters';
import type {TurfSaver} from './useSaveTurf';

interface UploadFailure {
  message: string;
  isRetryable: boolean;
}

export interface PhotoUpload {
  id: string;
  photo: PickedPhoto;
  /** From 0 to 1. */
  progress: number;
  failure: UploadFailure | null;
}

export interface PhotoUploader {
  /** Pending and failed uploads. A finished one appears in the turf's `photoUrls` instead. */
  uploads: PhotoUpload[];
  remainingCount: number;
  pickPhotos(): Promise<void>;
  retryUpload(upload: PhotoUpload): Promise<void>;
  removeUpload(uploadId: string): void;
}

function toUploadFailure(error: unknown): UploadFailure {
  const reason = error instanceof ApiError ? error.fields.photo : undefined;
  return {
    message: reason ?? getErrorMessage(error),
    isRetryable: !hasErrorCode(error, 'too_large', 'unsupported_photo'),
  };
}

export function usePhotoUploads(
  turfId: string,
  turf: OwnerTurf | undefined,
  saver: TurfSaver,
): PhotoUploader {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {photoPicker} = useAdapters();
  const {mutateAsync: uploadPhoto} = useUploadPhoto(turfId);
  const [unconfirmedUploads, setUploads] = useState<PhotoUpload[]>([]);
  // A refetch of the turf returns an upload whose response was lost.
  const uploads = unconfirmedUploads.filter(
    ({id}) => !turf?.photoUrls.some(url => url.includes(id)),
  );
  const remainingCount =
    LIMITS.maxPhotos - (turf?.photoUrls.length ?? 0) - uploads.length;

  function updateUpload(id: string, changes: Partial<PhotoUpload>): void {
    setUploads(current =>
      current.map(upload =>
        upload.id === id ? {...upload, ...changes} : upload,
      ),
    );
  }

  function removeUpload(id: string): void {
    setUploads(current => current.filter(upload => upload.id !== id));
  }

  async function sendUpload({id, photo}: PhotoUpload): Promise<void> {
    try {
      if ((photo.byteCount ?? 0) > LIMITS.maxPhotoBytes) {
        throw new ApiError('too_large', `photo has ${photo.byteCount} bytes`);
      }
      await uploadPhoto({
        uploadId: id,
        photo,
        onProgress: progress => updateUpload(id, {progress}),
      });
      removeUpload(id);
    } catch (error) {
      updateUpload(id, {failure: toUploadFailure(error)});
      // An upload continues after the owner leaves the editor.
      if (!navigation.isFocused()) {
        showToast('error', t('editor.photos.failedInBackground'));
      }
    }
  }

  /** A photo belongs to a stored turf, so a new turf is first saved as a draft. */
  async function sendUploads(batch: PhotoUpload[]): Promise<void> {
    if (turf || (await saver.saveTurf('draft')) === 'saved') {
      await Promise.all(batch.map(sendUpload));
      return;
    }
    const failure = {
      message: t('editor.photos.draftRequired'),
      isRetryable: true,
    };
    batch.forEach(({id}) => updateUpload(id, {failure}));
  }

  return {
    uploads,
    remainingCount,
    removeUpload,
    async pickPhotos() {
      const result = await photoPicker.pickPhotos(remainingCount);
      if (result.status === 'picked') {
        const batch = result.photos.map(photo => ({
          id: createUuid(),
          photo,
          progress: 0,
          failure: null,
        }));
        setUploads(current => [...current, ...batch]);
        await sendUploads(batch);
      } else if (result.status !== 'cancelled') {
        showToast('error', t(`editor.photos.picker.${result.status}`));
      }
    },
    retryUpload(upload) {
      updateUpload(upload.id, {progress: 0, failure: null});
      return sendUploads([upload]);
    },
  };
}
