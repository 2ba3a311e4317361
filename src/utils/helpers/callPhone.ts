import {t} from 'i18next';
import {openPhoneCall} from '../../platform/links';
import {formatPhone} from './formatPhone';
import {showToast} from './toast';

/** Opens the dialler, or shows the number on a device that has none. */
export async function callPhone(phone: string): Promise<void> {
  if (!(await openPhoneCall(phone))) {
    showToast(
      'info',
      t('booking.contact.noDialler', {phone: formatPhone(phone)}),
    );
  }
}
