import Call from 'iconsax-react-nativejs/dist/esm/Call';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {callPhone} from '../../utils/helpers/callPhone';
import {IconButton} from '../Button/IconButton';

interface CallButtonProps {
  name: string;
  phone: string;
}

export function CallButton({name, phone}: CallButtonProps): ReactElement {
  const {t} = useTranslation();
  return (
    <IconButton
      icon={Call}
      variant="filled"
      label={t('calendar.contact.call', {name})}
      onPress={() => callPhone(phone)}
    />
  );
}
