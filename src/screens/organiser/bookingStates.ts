import Clock from 'iconsax-react-nativejs/dist/esm/Clock';
import Cup from 'iconsax-react-nativejs/dist/esm/Cup';
import Danger from 'iconsax-react-nativejs/dist/esm/Danger';
import Timer1 from 'iconsax-react-nativejs/dist/esm/Timer1';
import Unlock from 'iconsax-react-nativejs/dist/esm/Unlock';
import type {Tint} from '../../components/Badge/tints';
import type {Glyph} from '../../components/Icon/Icon';
import {CheckGlyph, CloseGlyph} from '../../components/Icon/glyphs';

const HOLD_STATES = ['unpaid', 'checking', 'failed'] as const;
export type HoldState = (typeof HOLD_STATES)[number];

/** A booking's status as the player sees it. `released` is a hold that was cancelled. */
export type BookingState =
  HoldState | 'confirmed' | 'completed' | 'cancelled' | 'expired' | 'released';

export const STATE_APPEARANCES: Record<
  BookingState,
  {icon: Glyph; tone: Tint}
> = {
  unpaid: {icon: Timer1, tone: 'warning'},
  checking: {icon: Clock, tone: 'violet'},
  failed: {icon: Danger, tone: 'danger'},
  confirmed: {icon: CheckGlyph, tone: 'success'},
  completed: {icon: Cup, tone: 'violet'},
  cancelled: {icon: CloseGlyph, tone: 'danger'},
  expired: {icon: Timer1, tone: 'neutral'},
  released: {icon: Unlock, tone: 'neutral'},
};

export function isHoldState(state: BookingState): state is HoldState {
  return HOLD_STATES.some(holdState => holdState === state);
}
