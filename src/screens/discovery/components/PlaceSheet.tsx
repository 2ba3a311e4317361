import Gps from 'iconsax-react-nativejs/dist/esm/Gps';
import GpsSlash from 'iconsax-react-nativejs/dist/esm/GpsSlash';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Place} from '../../../../domain/api/catalog';
import {Button} from '../../../components/Button/Button';
import {Notice} from '../../../components/Notice/Notice';
import {Sheet} from '../../../components/Sheet/Sheet';
import {choosePlace, usePlaceStore} from '../../../store/placeStore';
import {usePosition} from '../../../utils/hooks/Place/usePosition';
import type {PlacePicker} from '../hooks/usePlacePicker';
import {PlaceSearch} from './PlaceSearch';

export function PlaceSheet({picker}: {picker: PlacePicker}): ReactElement {
  const {t} = useTranslation();
  const position = usePosition();

  const selectPlace = (chosenPlace: Place | null): void => {
    choosePlace(chosenPlace);
    picker.closePicker();
  };

  const locateDevice = async (): Promise<void> => {
    const previousPlace = usePlaceStore.getState().chosenPlace;
    const {isSuccess} = await position.refetch({cancelRefetch: false});
    // A place chosen while the device was locating takes priority.
    if (isSuccess && usePlaceStore.getState().chosenPlace === previousPlace) {
      selectPlace(null);
    }
  };

  return (
    <Sheet
      isFullHeight
      isLoadDeferred
      isOpen={picker.isOpen}
      onClose={picker.closePicker}
      title={t('discovery.place.title')}>
      <PlaceSearch onSelect={selectPlace}>
        {position.error && !position.isFetching ? (
          <Notice
            tone="warning"
            icon={GpsSlash}
            message={t(`discovery.place.failure.${position.error.status}`)}
            action={{label: t('common.retry'), onPress: locateDevice}}
          />
        ) : (
          <Button
            variant="tonal"
            icon={Gps}
            label={t('discovery.place.useLocation')}
            isLoading={position.isFetching}
            onPress={locateDevice}
          />
        )}
      </PlaceSearch>
    </Sheet>
  );
}
