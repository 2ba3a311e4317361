export const SLOT_APPEARANCES = {
  free: {
    classes: 'border-outline bg-surface',
    timeTone: 'ink',
    captionTone: 'violet',
  },
  selected: {
    classes: 'border-lime bg-lime',
    timeTone: 'onLime',
    captionTone: 'onLime',
  },
  held: {
    classes: 'border-dashed border-warning',
    timeTone: 'soft',
    captionTone: 'warning',
  },
  booked: {
    classes: 'border-transparent bg-line/80',
    timeTone: 'soft',
    captionTone: 'soft',
  },
  own: {
    classes: 'border-violet bg-violet-tint',
    timeTone: 'ink',
    captionTone: 'violet',
  },
} as const;

export type SlotState = keyof typeof SLOT_APPEARANCES;
