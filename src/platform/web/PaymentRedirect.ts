import {useEffect} from 'react';
import type {PaymentSheetProps} from '../types';

/** Leaves the app for the gateway's page, which loads the app again at `returnUrl`. */
export function PaymentRedirect({
  checkoutUrl,
  onClose,
}: PaymentSheetProps): null {
  useEffect(() => {
    // The back/forward cache restores the page with this component still mounted.
    function handlePageShow(event: PageTransitionEvent): void {
      if (event.persisted) {
        onClose();
      }
    }
    window.addEventListener('pageshow', handlePageShow);
    return () => window.removeEventListener('pageshow', handlePageShow);
  }, [onClose]);

  useEffect(() => {
    window.location.assign(checkoutUrl);
  }, [checkoutUrl]);

  return null;
}
