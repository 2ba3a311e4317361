import User from 'iconsax-react-nativejs/dist/esm/User';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {formatPhone} from '../../utils/helpers/formatPhone';
import {ListRow} from '../List/ListRow';
import {CallButton} from './CallButton';

interface ContactRowProps {
  name: string;
  phone: string | null;
}

export function ContactRow({name, phone}: ContactRowProps): ReactElement {
  const {t} = useTranslation();
  return (
    <ListRow
      icon={User}
      title={name}
      description={phone ? formatPhone(phone) : t('calendar.contact.noPhone')}
      trailing={phone !== null && <CallButton name={name} phone={phone} />}
    />
  );
}
