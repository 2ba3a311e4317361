import {type Asset, launchImageLibrary} from 'react-native-image-picker';
import type {PhotoPicker, PickedPhoto} from '../types';

const MAX_EDGE_PIXELS = 2400;

type FileAsset = Asset & {uri: string};

function hasUri(asset: Asset): asset is FileAsset {
  return Boolean(asset.uri);
}

function toPickedPhoto(asset: FileAsset): PickedPhoto {
  return {
    previewUri: asset.uri,
    byteCount: asset.fileSize ?? null,
    appendToForm: (form, fieldName) =>
      form.append(fieldName, {
        uri: asset.uri,
        name: asset.fileName ?? 'photo.jpg',
        type: asset.type ?? 'image/jpeg',
      }),
  };
}

export const photoPicker: PhotoPicker = {
  async pickPhotos(maxCount) {
    const response = await launchImageLibrary({
      mediaType: 'photo',
      selectionLimit: maxCount,
      // Resizing with a quality below 1 makes iOS convert HEIC, which the server cannot decode.
      maxWidth: MAX_EDGE_PIXELS,
      maxHeight: MAX_EDGE_PIXELS,
      quality: 0.9,
      assetRepresentationMode: 'compatible',
    });
    if (response.didCancel) {
      return {status: 'cancelled'};
    }
    if (response.errorCode === 'permission') {
      return {status: 'denied'};
    }
    // The picker ignores selectionLimit before Android 13.
    const assets = (response.assets ?? []).filter(hasUri).slice(0, maxCount);
    return assets.length > 0
      ? {status: 'picked', photos: assets.map(toPickedPhoto)}
      : {status: 'failed'};
  },
};
