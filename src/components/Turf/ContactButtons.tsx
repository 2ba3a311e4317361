import Call from 'iconsax-react-nativejs/dist/esm/Call';
import Routing2 from 'iconsax-react-nativejs/dist/esm/Routing2';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Turf} from '../../../domain/api/turfs';
import {openDirections} from '../../platform/links';
import {callPhone} from '../../utils/helpers/callPhone';
import {showToast} from '../../utils/helpers/toast';
import {Button} from '../Button/Button';

interface ContactButtonsProps {
  turf: Pick<Turf, 'name' | 'lat' | 'lng'> &
    Partial<Pick<Turf, 'contactPhone'>>;
}

/** Directions, and Call when the turf lists a number. */
export function ContactButtons({turf}: ContactButtonsProps): ReactElement {
  const {t} = useTranslation();
  const {contactPhone} = turf;

  async function showDirections(): Promise<void> {
    if (!(await openDirections(turf))) {
      showToast('error', t('booking.contact.noMapApp'));
    }
  }

  return (
    <View className="flex-row gap-2">
      <Button
        isCompact
        variant="tonal"
        icon={Routing2}
        label={t('booking.contact.directions')}
        onPress={showDirections}
        className="flex-1"
      />
      {!!contactPhone && (
        <Button
          isCompact
          variant="tonal"
          icon={Call}
          label={t('booking.contact.call')}
          onPress={() => callPhone(contactPhone)}
          className="flex-1"
        />
      )}
    </View>
  );
}
