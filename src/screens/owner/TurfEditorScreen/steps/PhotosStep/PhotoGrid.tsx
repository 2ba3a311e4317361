import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {OwnerTurf} from '../../../../../../domain/api/ownerTurfs';
import {Photo} from '../../../../../components/Photo/Photo';
import {ConfirmSheet} from '../../../../../components/Sheet/ConfirmSheet';
import {showErrorToast} from '../../../../../utils/helpers/errors';
import {useUpdateTurf} from '../../../../../utils/hooks/Owner/useTurfMutations';
import {PhotoTile} from './PhotoTile';

/** Puts `urls` in the order of `orderedUrls`. A URL that it lacks goes last, so none is deleted. */
function sortUrls(urls: string[], orderedUrls: string[]): string[] {
  return [
    ...new Set([...orderedUrls.filter(url => urls.includes(url)), ...urls]),
  ];
}

/** The stored photos. A new order or a removal is saved at once. */
export function PhotoGrid({turf}: {turf: OwnerTurf}): ReactElement {
  const {t} = useTranslation();
  const reorderMutation = useUpdateTurf(turf.id);
  const removeMutation = useUpdateTurf(turf.id);
  const [urlToRemove, setUrlToRemove] = useState<string | null>(null);
  const pendingUrls = reorderMutation.isPending
    ? reorderMutation.variables(turf).photoUrls
    : undefined;
  const urls = pendingUrls ?? turf.photoUrls;

  function movePhoto(url: string, targetIndex: number): void {
    const orderedUrls = urls.filter(other => other !== url);
    orderedUrls.splice(targetIndex, 0, url);
    reorderMutation.mutate(
      ({photoUrls}) => ({photoUrls: sortUrls(photoUrls, orderedUrls)}),
      {onError: showErrorToast},
    );
  }

  function closeRemoval(): void {
    setUrlToRemove(null);
    removeMutation.reset();
  }

  function removePhoto(): void {
    removeMutation.mutate(
      ({photoUrls}) => ({
        photoUrls: photoUrls.filter(url => url !== urlToRemove),
      }),
      {onSuccess: closeRemoval},
    );
  }

  return (
    <View className="-m-1.5 flex-row flex-wrap">
      {urls.map((url, index) => (
        <PhotoTile
          key={url}
          url={url}
          index={index}
          isLast={index === urls.length - 1}
          onMove={targetIndex => movePhoto(url, targetIndex)}
          onRemove={() => setUrlToRemove(url)}
        />
      ))}
      <ConfirmSheet
        isDestructive
        isOpen={urlToRemove !== null}
        title={t('editor.photos.removeTitle')}
        message={t('editor.photos.removeMessage')}
        confirmLabel={t('editor.remove')}
        isLoading={removeMutation.isPending}
        error={removeMutation.error}
        onConfirm={removePhoto}
        onClose={closeRemoval}>
        <Photo uri={urlToRemove} className="h-40 rounded-2xl" />
      </ConfirmSheet>
    </View>
  );
}
