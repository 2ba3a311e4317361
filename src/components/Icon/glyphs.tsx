import type {ReactElement} from 'react';
import Svg, {Path} from 'react-native-svg';
import type {Glyph, GlyphProps} from './Icon';

/** Draws SVG path data on Iconsax's 24-point grid. The `Bold` variant fills the path. */
export function createGlyph(pathData: string, strokeWidth = 1.5): Glyph {
  return function PathGlyph({
    size,
    color,
    variant,
    ...svgProps
  }: GlyphProps): ReactElement {
    return (
      <Svg width={size} height={size} viewBox="0 0 24 24" {...svgProps}>
        <Path
          d={pathData}
          fill={variant === 'Bold' ? color : 'none'}
          stroke={color}
          strokeWidth={strokeWidth}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    );
  };
}

export const CheckGlyph = createGlyph('m5 12.5 4.5 4.5L19 7.5', 2.2);
export const CloseGlyph = createGlyph('m6.5 6.5 11 11m0-11-11 11', 1.8);
export const StarGlyph = createGlyph(
  'm12 2.8 2.9 5.9 6.4.9-4.6 4.6 1.1 6.4-5.8-3-5.8 3 1.1-6.4-4.6-4.6 6.4-.9z',
);
