import Heart from 'iconsax-react-nativejs/dist/esm/Heart';
import {useMemo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {getDistanceKm} from '../../../../domain/rules/geo';
import {ItemList} from '../../../components/List/ItemList';
import {Screen} from '../../../components/Screen/Screen';
import {EmptyState} from '../../../components/State/EmptyState';
import {QueryView} from '../../../components/State/QueryView';
import {TurfCardSkeletons} from '../../../components/Turf/TurfCardSkeletons';
import type {TabScreenProps} from '../../../models/navigation';
import {useFavourites} from '../../../utils/hooks/Favourite/useFavourites';
import {useOrigin} from '../../../utils/hooks/Place/useOrigin';
import {useComparableCards} from '../hooks/useComparableCards';

export function FavouritesScreen({
  navigation,
}: TabScreenProps<'Favourites'>): ReactElement {
  const {t} = useTranslation();
  const origin = useOrigin();
  const favouritesQuery = useFavourites();
  const {renderCard, compareBar} = useComparableCards({isFavouritesOnly: true});
  const turfs = useMemo(
    () =>
      (favouritesQuery.data ?? []).map(turf => ({
        ...turf,
        distanceKm: origin && getDistanceKm(origin, turf),
      })),
    [favouritesQuery.data, origin],
  );

  return (
    <Screen
      title={t('common.tabs.Favourites')}
      isScrollable={false}
      footer={compareBar}>
      <ItemList
        items={turfs}
        renderItem={renderCard}
        onRefresh={favouritesQuery.refetch}
        empty={
          <QueryView
            query={favouritesQuery}
            skeleton={<TurfCardSkeletons count={2} />}>
            {() => (
              <EmptyState
                icon={Heart}
                title={t('discovery.favourites.emptyTitle')}
                message={t('discovery.favourites.emptyMessage')}
                action={{
                  label: t('discovery.findTurf'),
                  onPress: () => navigation.navigate('Home'),
                }}
              />
            )}
          </QueryView>
        }
      />
    </Screen>
  );
}
