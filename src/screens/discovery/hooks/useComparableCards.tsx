import {useCallback, useMemo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {TurfCard as TurfCardData} from '../../../../domain/api/turfs';
import {TurfCard} from '../../../components/Turf/TurfCard';
import {showToast} from '../../../utils/helpers/toast';
import {toggleItem} from '../../../utils/helpers/toggleItem';
import {useFavouriteToggle} from '../../../utils/hooks/Favourite/useFavouriteToggle';
import {useOpenTurf} from '../../../utils/hooks/Turf/useOpenTurf';
import {CompareBar} from '../components/CompareBar';
import {MAX_COMPARED_TURFS} from '../compareLimits';

interface CardOptions {
  sport?: string;
  /** Drops a turf from the selection when it stops being a favourite. */
  isFavouritesOnly?: boolean;
}

interface ComparableCards {
  renderCard(info: {item: TurfCardData}): ReactElement;
  /** The screen's footer while any turf is selected. */
  compareBar: ReactElement | null;
}

/** Turf cards for a list in which turfs can be selected for comparison. */
export function useComparableCards({
  sport,
  isFavouritesOnly = false,
}: CardOptions): ComparableCards {
  const {t} = useTranslation();
  const openTurf = useOpenTurf(sport);
  const {favouriteIds, toggleFavourite} = useFavouriteToggle();
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const comparedIds = useMemo(
    () => selectedIds.filter(id => !isFavouritesOnly || favouriteIds.has(id)),
    [selectedIds, isFavouritesOnly, favouriteIds],
  );

  const toggleCompare = useCallback(
    (turf: TurfCardData) => {
      const nextIds = toggleItem(comparedIds, turf.id);
      if (nextIds.length > MAX_COMPARED_TURFS) {
        showToast(
          'info',
          t('discovery.compare.limit', {max: MAX_COMPARED_TURFS}),
        );
      } else {
        setSelectedIds(nextIds);
      }
    },
    [comparedIds, t],
  );

  const renderCard = useCallback<ComparableCards['renderCard']>(
    ({item}) => (
      <TurfCard
        turf={item}
        sport={sport}
        isFavourite={favouriteIds.has(item.id)}
        isCompared={comparedIds.includes(item.id)}
        onOpen={openTurf}
        onToggleFavourite={toggleFavourite}
        onToggleCompare={toggleCompare}
      />
    ),
    [
      sport,
      favouriteIds,
      comparedIds,
      openTurf,
      toggleFavourite,
      toggleCompare,
    ],
  );

  return {
    renderCard,
    compareBar:
      comparedIds.length > 0 ? (
        <CompareBar turfIds={comparedIds} onClear={() => setSelectedIds([])} />
      ) : null,
  };
}
