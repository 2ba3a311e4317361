import {useState, type ReactElement, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {useTheme} from '../../utils/hooks/Theme/useTheme';
import {useAdapters} from '../../utils/hooks/useAdapters';

const PITCH_MARKINGS =
  'M30 20h100v60H30zM80 20v60M80 39a11 11 0 1 0 0 22 11 11 0 0 0 0-22zM30 35h15v30H30M130 35h-15v30h15';

interface PhotoProps {
  /** A drawn pitch is shown when this is null or fails to load. */
  uri: string | null;
  /** A smaller copy that is already cached, shown while `uri` loads. */
  previewUri?: string | null;
  /** Omit it for a photo that is decorative. */
  accessibilityLabel?: string;
  /** Size and radius, such as `h-40 rounded-2xl`. */
  className: string;
  /** Drawn over the photo. */
  children?: ReactNode;
}

export function Photo({
  uri,
  previewUri,
  accessibilityLabel,
  className,
  children,
}: PhotoProps): ReactElement {
  const {RemoteImage} = useAdapters();
  const {colors} = useTheme();
  const [failedUri, setFailedUri] = useState<string | null>(null);
  const [hasPreviewFailed, setHasPreviewFailed] = useState(false);
  return (
    <View className={`overflow-hidden bg-muted ${className}`}>
      {!!previewUri && !hasPreviewFailed && (
        <RemoteImage
          uri={previewUri}
          onError={() => setHasPreviewFailed(true)}
        />
      )}
      {uri && uri !== failedUri ? (
        <RemoteImage
          // A recycled row would otherwise show its previous photo until this one loads.
          key={uri}
          uri={uri}
          label={accessibilityLabel}
          onError={() => setFailedUri(uri)}
        />
      ) : (
        <Svg
          aria-hidden
          width="100%"
          height="100%"
          viewBox="0 0 160 100"
          style={StyleSheet.absoluteFill}>
          <Path
            d={PITCH_MARKINGS}
            fill="none"
            stroke={colors.outline}
            strokeWidth={1.5}
            vectorEffect="non-scaling-stroke"
            strokeLinejoin="round"
          />
        </Svg>
      )}
      {children}
    </View>
  );
}
