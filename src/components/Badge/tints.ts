/** A background class with a text tone that is readable on it. */
export const TINTS = {
  neutral: {background: 'bg-muted', textTone: 'soft'},
  lime: {background: 'bg-lime', textTone: 'onLime'},
  violet: {background: 'bg-violet-tint', textTone: 'violet'},
  success: {background: 'bg-success-tint', textTone: 'success'},
  warning: {background: 'bg-warning-tint', textTone: 'warning'},
  danger: {background: 'bg-danger-tint', textTone: 'danger'},
} as const;

export type Tint = keyof typeof TINTS;
