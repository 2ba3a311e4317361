import type {DataContext} from '../context';
import {enqueueSms} from '../sms/outbox';
import {insertNotification, type NewNotification} from './queries';

export interface Message
  extends
    Pick<NewNotification, 'type' | 'title' | 'body'>,
    Partial<Pick<NewNotification, 'audience' | 'bookingId' | 'slot'>> {
  sendsSms?: boolean;
}

/** Stores `message` in the current transaction. `userId` is null when the account has been erased. */
export function notifyUser(
  context: DataContext,
  userId: string | null,
  {sendsSms, ...message}: Message,
): void {
  if (userId === null) {
    return;
  }
  insertNotification(
    context.db,
    {userId, audience: 'player', bookingId: null, slot: null, ...message},
    context.clock.now(),
  );
  if (sendsSms) {
    enqueueSms(
      context,
      userId,
      `Pitchlight: ${message.title}. ${message.body}`,
    );
  }
}
