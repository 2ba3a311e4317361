import Heart from 'iconsax-react-nativejs/dist/esm/Heart';
import {t} from 'i18next';
import type {ReactElement} from 'react';
import {IconButton} from './IconButton';

interface FavouriteButtonProps {
  turfName: string;
  isFavourite: boolean;
  onPress(): void;
  /** Layout classes only. */
  className?: string;
}

export function FavouriteButton({
  turfName,
  isFavourite,
  ...buttonProps
}: FavouriteButtonProps): ReactElement {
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
      {...buttonProps}
    />
  );
}
