import Map1 from 'iconsax-react-nativejs/dist/esm/Map1';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Screen} from '../../../components/Screen/Screen';
import {EmptyState} from '../../../components/State/EmptyState';
import {SkeletonList} from '../../../components/State/Skeleton';
import type {StackScreenProps} from '../../../models/navigation';
import {useOrigin} from '../../../utils/hooks/Place/useOrigin';
import {useAdapters} from '../../../utils/hooks/useAdapters';
import {PlaceRequired} from '../components/PlaceRequired';
import {PlaceSheet} from '../components/PlaceSheet';
import {SearchHeader} from '../components/SearchHeader';
import {usePlacePicker} from '../hooks/usePlacePicker';
import {PinMap} from './components/PinMap';

export function TurfMapScreen({
  navigation,
}: StackScreenProps<'TurfMap'>): ReactElement {
  const {t} = useTranslation();
  const {maps} = useAdapters();
  const origin = useOrigin();
  const placePicker = usePlacePicker();
  const openList = (): void => navigation.replace('Search');

  if (!maps) {
    return (
      <Screen title={t('discovery.search.map')}>
        <EmptyState
          icon={Map1}
          title={t('discovery.map.unavailableTitle')}
          message={t('discovery.map.unavailableMessage')}
          action={{label: t('discovery.map.showList'), onPress: openList}}
        />
      </Screen>
    );
  }
  return (
    <Screen
      isScrollable={!origin}
      header={<SearchHeader onChangePlace={placePicker.openPicker} />}>
      {origin && <PinMap maps={maps} origin={origin} onOpenList={openList} />}
      {!origin && !placePicker.isPlaceRequired && (
        <SkeletonList count={1} itemClassName="h-96 rounded-card" />
      )}
      {placePicker.isPlaceRequired && (
        <PlaceRequired onChoosePlace={placePicker.openPicker} />
      )}
      <PlaceSheet picker={placePicker} />
    </Screen>
  );
}
