import {memo, type ReactElement} from 'react';
import type {TurfCard} from '../../../../../domain/api/turfs';
import {FavouriteButton} from '../../../../components/Button/FavouriteButton';
import {useFavouriteToggle} from '../../../../utils/hooks/Favourite/useFavouriteToggle';

export const FavouriteToggle = memo(function FavouriteToggleContent({
  card,
}: {
  card: TurfCard;
}): ReactElement {
  const {favouriteIds, toggleFavourite} = useFavouriteToggle();
  return (
    <FavouriteButton
      turfName={card.name}
      isFavourite={favouriteIds.has(card.id)}
      onPress={() => toggleFavourite(card)}
    />
  );
});
