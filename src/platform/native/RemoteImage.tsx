import type {ReactElement} from 'react';
import {Image, StyleSheet} from 'react-native';
import type {RemoteImageProps} from '../types';

export function RemoteImage({
  uri,
  label,
  onError,
}: RemoteImageProps): ReactElement {
  return (
    <Image
      source={{uri}}
      accessible={!!label}
      aria-label={label}
      resizeMode="cover"
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
