import Gps from 'iconsax-react-nativejs/dist/esm/Gps';
import GpsSlash from 'iconsax-react-nativejs/dist/esm/GpsSlash';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Place} from '../../../../domain/api/catalog';
import {Button} from '../../../components/Button/Button';
import {Notice} from '../../../components/Notice/Notice';
import {Sheet} from '../../../components/Sheet/Sheet';
import {setSelectedPlace, usePlaceStore} from '../../../store/placeStore';
import {usePosition} from '../../../utils/hooks/Place/usePosition';
import type {PlacePicker} from '../hooks/usePlacePicker';
import {PlaceSearch} from './PlaceSearch';

export function PlaceSheet({picker}: {picker: PlacePicker}): ReactElement {
  const {t} = useTranslation();
  const positionQuery = usePosition();

  const selectPlace = (selectedPlace: Place | null): void => {
    setSelectedPlace(selectedPlace);
    picker.closePicker();
  };

  const locateDevice = async (): Promise<void> => {
    const previousPlace = usePlaceStore.getState().selectedPlace;
    const {isSuccess} = await positionQuery.refetch({cancelRefetch: false});
    // A place chosen while the device was locating takes priority.
    if (isSuccess && usePlaceStore.getState().selectedPlace === previousPlace) {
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
        {positionQuery.error && !positionQuery.isFetching ? (
          <Notice
            tone="warning"
            icon={GpsSlash}
            message={t(`discovery.place.failure.${positionQuery.error.status}`)}
            action={{label: t('common.retry'), onPress: locateDevice}}
          />
        ) : (
          <Button
            variant="tonal"
            icon={Gps}
            label={t('discovery.place.useLocation')}
            isLoading={positionQuery.isFetching}
            onPress={locateDevice}
          />
        )}
      </PlaceSearch>
    </Sheet>
  );
}
