import Heart from 'iconsax-react-nativejs/dist/esm/Heart';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from './IconButton';

interface FavouriteButtonProps {
  turfName: string;
  isFavourite: boolean;
  onPress(): void;
}

export function FavouriteButton({
  turfName,
  isFavourite,
  onPress,
}: FavouriteButtonProps): ReactElement {
  const {t} = useTranslation();
  return (
    <IconButton
      icon={Heart}
      label={t(
        isFavourite
          ? 'common.turf.removeFavourite'
          : 'common.turf.addFavourite',
        {name: turfName},
      )}
      iconColor={isFavourite ? 'danger' : 'ink'}
      iconVariant={isFavourite ? 'Bold' : 'Linear'}
      onPress={onPress}
    />
  );
}
