import {useTranslation} from 'react-i18next';
import {openExternalUrl} from '../../platform/links';
import {showToast} from '../helpers/toast';
import {useAdapters} from './useAdapters';

export const LEGAL_PAGES = ['terms', 'privacy'] as const;
type PublicPage = (typeof LEGAL_PAGES)[number] | 'support';

/** Returns a function that opens one of the server's public pages in the browser. */
export function useOpenPublicPage(): (page: PublicPage) => Promise<void> {
  const {t} = useTranslation();
  const {apiUrl} = useAdapters();
  return async page => {
    if (!(await openExternalUrl(`${apiUrl}/${page}`))) {
      showToast('error', t('account.legal.noBrowser'));
    }
  };
}
