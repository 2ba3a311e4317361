import {randomUUID} from 'node:crypto';
import type {OwnerTurf} from '../../../domain/api/ownerTurfs';
import {LIMITS} from '../../../domain/rules/limits';
import {
  DAY_MS,
  getDayStart,
  HOUR_MS,
  MINUTE_MS,
  toIso,
} from '../../../domain/rules/time';
import {getBody, type ApiClient} from '../../../test/support/apiClient';
import {startCheckout} from '../../../test/support/serverActions';
import {TEST_LOGINS} from '../../testLogins';
import type {Game} from './games';
import type {SeedServer, Step} from './timeline';

const REVIEW_HOUR = 10;

interface GameParticipants {
  turf: OwnerTurf;
  owner: ApiClient;
  player: ApiClient;
}

function getSlotFields(
  game: Game,
  turf: OwnerTurf,
): {start: string; end: string; sport: string; pitchId?: string} {
  return {
    start: toIso(game.start),
    end: toIso(game.end),
    sport: game.sport,
    pitchId: turf.pitches[game.pitchIndex]?.id,
  };
}

export function planCounterStep(
  game: Game,
  {turf, owner}: Omit<GameParticipants, 'player'>,
): Step {
  async function bookAtCounter(): Promise<void> {
    const {
      blocks: [block],
    } = await getBody(
      owner.post(`/owner/turfs/${turf.id}/counter-bookings`, {
        ...getSlotFields(game, turf),
        customerName: game.person.name,
        customerPhone: game.person.phone,
      }),
    );
    if (game.counterPayment !== 'unpaid') {
      await getBody(
        owner.patch(`/owner/counter-bookings/${block.id}`, {
          paidAmount: block.counter.amount,
          paidMethod: game.counterPayment,
        }),
      );
    }
  }
  return {runAt: game.bookedAt, actor: game.person.phone, run: bookAtCounter};
}

export function planOnlineSteps(
  server: SeedServer,
  game: Game,
  {turf, owner, player}: GameParticipants,
  now: number,
): Step[] {
  const {cancelledBy, review, split} = game;
  const actor = game.person.phone;
  const bookingId = randomUUID();
  const bookingPath = `/bookings/${bookingId}`;

  async function bookOnline(): Promise<void> {
    const {orderId} = await startCheckout(player, turf, {
      ...getSlotFields(game, turf),
      id: bookingId,
    });
    await server.gateway.payOrder(orderId);
    if (cancelledBy === 'player') {
      await getBody(player.post(`${bookingPath}/cancel`));
    } else if (cancelledBy === 'owner') {
      await getBody(
        owner.post(`${bookingPath}/cancel`, {
          reason: 'Waterlogged after heavy rain',
        }),
      );
    }
    if (split) {
      await getBody(player.put(`${bookingPath}/split`, split));
      for (const index of split.paidIndexes) {
        await getBody(
          player.patch(`${bookingPath}/split/shares/${index}`, {paid: true}),
        );
      }
    }
  }

  const steps: Step[] = [{runAt: game.bookedAt, actor, run: bookOnline}];
  const reminderTime = game.start - LIMITS.defaultReminderMinutes * MINUTE_MS;
  if (actor === TEST_LOGINS.player.phone && reminderTime < now) {
    steps.push({runAt: reminderTime, actor, run: server.runJobs});
  }
  if (review) {
    steps.push({
      runAt: Math.min(
        now,
        getDayStart(game.end) + DAY_MS + REVIEW_HOUR * HOUR_MS,
      ),
      actor,
      run: () => getBody(player.post('/reviews', {bookingId, ...review})),
    });
  }
  return steps;
}
