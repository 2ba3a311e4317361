import {Children, memo, type ReactElement, type ReactNode} from 'react';
import {Text, type TextProps} from 'react-native';

const VARIANT_CLASSES = {
  display: 'font-bold text-[32px] leading-[44px]',
  title: 'font-bold text-[24px] leading-[34px]',
  heading: 'font-bold text-[20px] leading-[28px]',
  subheading: 'font-bold text-[16px] leading-[24px]',
  cardTitle: 'font-semibold text-[16px] leading-[24px]',
  label: 'font-semibold text-[14px] leading-[20px]',
  body: 'font-regular text-[14px] leading-[22px]',
  small: 'font-medium text-[12px] leading-[18px]',
  /** For a span inside larger text, whose line height it keeps. */
  smallInline: 'font-medium text-[12px]',
};

const TONE_CLASSES = {
  ink: 'text-ink',
  soft: 'text-soft',
  violet: 'text-violet',
  success: 'text-success',
  warning: 'text-warning',
  danger: 'text-danger',
  lime: 'text-lime',
  onInk: 'text-on-ink',
  onLime: 'text-on-lime',
  white: 'text-white',
};

export const MAX_FONT_SCALE = 2;
/** The limit for text inside a control of fixed size. */
export const COMPACT_FONT_SCALE = 1.2;

export type TextTone = keyof typeof TONE_CLASSES;

interface AppTextProps extends TextProps {
  variant?: keyof typeof VARIANT_CLASSES;
  /** Set the colour here: a colour in `className` does not reliably override it. */
  tone?: TextTone;
}

const TIME_SPACE_PATTERN = /(\d) (?=[ap]m\b)/g;

/** Uses a non-breaking space in `7:00 pm`, so that a line never starts with `pm`. */
function preventTimeBreaks(children: ReactNode): ReactNode {
  if (Array.isArray(children)) {
    return Children.map(children, preventTimeBreaks);
  }
  return typeof children === 'string'
    ? children.replace(TIME_SPACE_PATTERN, '$1\u00A0')
    : children;
}

export const AppText = memo(function AppTextContent({
  variant = 'body',
  tone = 'ink',
  className = '',
  children,
  ...textProps
}: AppTextProps): ReactElement {
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      // Unlike View, Text ignores `aria-live` on Android.
      accessibilityLiveRegion={textProps['aria-live'] && 'polite'}
      className={`${VARIANT_CLASSES[variant]} ${TONE_CLASSES[tone]} ${className}`}
      {...textProps}>
      {preventTimeBreaks(children)}
    </Text>
  );
});
