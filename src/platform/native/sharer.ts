import {encode as encodeBase64} from 'js-base64';
import {Platform} from 'react-native';
import Share from 'react-native-share';
import type {Sharer} from '../types';

export const sharer: Sharer = {
  async shareText(text) {
    const {success} = await Share.open({message: text, failOnCancel: false});
    return success ? 'shared' : 'dismissed';
  },

  async shareFile({name, mimeType, text}) {
    // On Android the library cannot parse MIME parameters, and appends the type's extension itself.
    const type = mimeType.replace(/;.*/, '');
    await Share.open({
      url: `data:${type};base64,${encodeBase64(text)}`,
      type,
      filename: Platform.OS === 'android' ? name.replace(/\.\w+$/, '') : name,
      // The library's FileProvider exposes only the internal cache directory.
      useInternalStorage: true,
      failOnCancel: false,
    });
  },
};
