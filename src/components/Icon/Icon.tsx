import {memo, type ComponentType, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import type {SvgProps} from 'react-native-svg';
import type {ColorName} from '../../constants/theme';
import {useTheme} from '../../utils/hooks/Theme/useTheme';

export interface GlyphProps extends Pick<SvgProps, 'aria-hidden' | 'style'> {
  size: number;
  color: string;
  variant: 'Linear' | 'Bold' | 'Bulk';
}

/** An Iconsax icon, or one made with `createGlyph`. */
export type Glyph = ComponentType<GlyphProps>;

interface IconProps {
  glyph: Glyph;
  size?: number;
  color?: ColorName;
  variant?: GlyphProps['variant'];
}

/** A decorative icon. The control around it carries the label. */
export const Icon = memo(function IconContent({
  glyph: GlyphComponent,
  size = 24,
  color = 'ink',
  variant = 'Linear',
}: IconProps): ReactElement {
  const {colors} = useTheme();
  return (
    <GlyphComponent
      aria-hidden
      size={size}
      color={colors[color]}
      variant={variant}
      style={styles.icon}
    />
  );
});

const styles = StyleSheet.create({icon: {flexShrink: 0}});
