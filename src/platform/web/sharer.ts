import type {Sharer} from '../types';

/** Safari reads the object URL after the click handler returns. */
const DOWNLOAD_URL_LIFETIME_MS = 60_000;

export const sharer: Sharer = {
  async shareText(text) {
    try {
      await navigator.share({text});
      return 'shared';
    } catch (error) {
      if (error instanceof DOMException && error.name === 'AbortError') {
        return 'dismissed';
      }
      // The browser has no Web Share API, or refused the call.
      await navigator.clipboard.writeText(text);
      return 'copied';
    }
  },

  async shareFile({name, mimeType, text}) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([text], {type: mimeType}));
    link.download = name;
    link.click();
    setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_URL_LIFETIME_MS);
  },
};
