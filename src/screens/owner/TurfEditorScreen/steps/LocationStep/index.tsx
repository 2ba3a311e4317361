import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Coordinates} from '../../../../../../domain/rules/geo';
import {FormTextField} from '../../../../../components/Input/FormTextField';
import type {TurfEditor} from '../../hooks/useTurfEditor';
import {AddressMatches} from './AddressMatches';
import {LocateButton} from './LocateButton';
import {PinField} from './PinField';

const MIN_GEOCODED_LENGTH = 3;

type Pin = Coordinates & {city?: string};

export function LocationStep({form}: TurfEditor): ReactElement {
  const {t} = useTranslation();
  const {address, lat, lng} = form.values;
  const position = lat === null || lng === null ? null : {lat, lng};
  // The pin follows the address until the owner places it.
  const [isPinAutomatic, setIsPinAutomatic] = useState(position === null);

  /** The server derives a blank `city` from the coordinates. */
  function setPin(pin: Pin | undefined): void {
    form.updateValues({
      lat: pin?.lat ?? null,
      lng: pin?.lng ?? null,
      city: pin?.city ?? '',
    });
  }

  function placePin(pin: Pin): void {
    setIsPinAutomatic(false);
    setPin(pin);
  }

  return (
    <>
      <FormTextField
        control={form.control}
        name="address"
        label={t('editor.location.address')}
        placeholder={t('editor.location.placeholder')}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
      />
      {address.trim().length >= MIN_GEOCODED_LENGTH && (
        <AddressMatches
          address={address}
          position={position}
          onSelect={placePin}
          onBestMatchChange={isPinAutomatic ? setPin : undefined}
        />
      )}
      <PinField
        position={position}
        error={form.errors.lat}
        onChange={placePin}
      />
      <LocateButton onLocate={placePin} />
    </>
  );
}
