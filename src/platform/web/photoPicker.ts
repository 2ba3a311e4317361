import type {PhotoPicker, PickedPhoto} from '../types';

function toPickedPhoto(file: File): PickedPhoto {
  return {
    previewUri: URL.createObjectURL(file),
    byteCount: file.size,
    appendToForm: (form, fieldName) => form.append(fieldName, file),
  };
}

export const photoPicker: PhotoPicker = {
  async pickPhotos(maxCount) {
    const input = document.createElement('input');
    input.type = 'file';
    // Safari converts HEIC to JPEG when HEIC is not among the accepted types.
    input.accept = 'image/jpeg,image/png,image/webp';
    input.multiple = maxCount > 1;
    input.hidden = true;
    // Safari can drop the change event of a detached input.
    document.body.append(input);
    await new Promise(resolve => {
      input.addEventListener('change', resolve);
      input.addEventListener('cancel', resolve);
      input.click();
    });
    input.remove();

    const files = Array.from(input.files ?? []).slice(0, maxCount);
    return files.length > 0
      ? {status: 'picked', photos: files.map(toPickedPhoto)}
      : {status: 'cancelled'};
  },
};
