import type {CSSProperties, ReactElement} from 'react';
import type {RemoteImageProps} from '../types';

const COVER_STYLE: CSSProperties = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'cover',
  // Firefox draws the `alt` text while the image loads.
  color: 'transparent',
};

/** react-native-web's `Image` loads each URI into three elements and renders three times. */
export function RemoteImage({
  uri,
  label = '',
  onError,
}: RemoteImageProps): ReactElement {
  return (
    <img
      src={uri}
      alt={label}
      decoding="async"
      draggable={false}
      onError={onError}
      style={COVER_STYLE}
    />
  );
}
