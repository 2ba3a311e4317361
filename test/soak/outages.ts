import assert from 'node:assert/strict';
import {SECOND_MS} from '../../domain/rules/time';
import {getBody, getOutcome, type ApiResponse} from '../support/apiClient';
import {
  bookSlots,
  createTurf,
  reloadBooking,
  requestHold,
} from '../support/serverActions';
import {waitUntil} from '../support/waitUntil';
import {getClient, type Cluster} from './cluster';
import {getSlotRange} from './slots';

const APP_TIMEOUT_MS = 15 * SECOND_MS;

type OutageMode = 'fail' | 'hang';

interface Outage {
  name: string;
  vendor: {setMode(mode: OutageMode | 'ok'): void};
  expectedOutcome: string;
  /** A request that needs the vendor's response. */
  sendRequest(): Promise<ApiResponse>;
  /** Whether the vendor has received what a cancellation queued for it. */
  isQueueDrained(): Promise<boolean> | boolean;
}

function formatSeconds(durationMs: number) {
  return `${(durationMs / SECOND_MS).toFixed(1)} s`;
}

async function measureDurationMs(operation: () => Promise<unknown>) {
  const startedAt = performance.now();
  await operation();
  return performance.now() - startedAt;
}

async function checkErrorAndRecovery(outage: Outage, mode: OutageMode) {
  const {name, expectedOutcome, sendRequest} = outage;
  const errorMs = await measureDurationMs(async () =>
    assert.equal(await getOutcome(sendRequest()), expectedOutcome),
  );
  assert.ok(errorMs < APP_TIMEOUT_MS, `${expectedOutcome} took ${errorMs} ms`);
  outage.vendor.setMode('ok');
  await getBody(sendRequest());
  const recoveryMs = await measureDurationMs(() =>
    waitUntil(`the ${name} queue drains`, outage.isQueueDrained),
  );
  return `${name} ${mode}s: ${expectedOutcome} after ${formatSeconds(errorMs)}; queued work sent ${formatSeconds(recoveryMs)} after it returns`;
}

/** Takes both vendors down while an owner cancels, which queues a refund and an SMS. */
export async function runOutage(
  cluster: Cluster,
  mode: OutageMode,
): Promise<string> {
  const {gateway, smsRelay} = cluster.release;
  const owner = await getClient(cluster, cluster.owner);
  const user = cluster.players.pop()!;
  const player = await getClient(cluster, user);
  const turf = await createTurf(owner);
  const booking = await bookSlots(
    cluster.servers[0]!,
    player,
    turf,
    getSlotRange(0),
  );
  const hold = await getBody(requestHold(player, turf, getSlotRange(1)));
  const newPhone = user.phone.replace('+9198', '+9197');
  const outages: Outage[] = [
    {
      name: 'Gateway',
      vendor: gateway,
      expectedOutcome: '503 gateway_unavailable',
      sendRequest: () => player.post(`/bookings/${hold.id}/pay`),
      isQueueDrained: async () =>
        (await reloadBooking(player, booking)).payment.status === 'refunded',
    },
    {
      name: 'SMS relay',
      vendor: smsRelay,
      expectedOutcome: '503 sms_unavailable',
      sendRequest: () => player.post('/auth/otp/request', {phone: newPhone}),
      isQueueDrained: () =>
        smsRelay.messages.some(
          ({to, text}) => to === user.phone && text.includes('cancelled'),
        ),
    },
  ];

  outages.forEach(({vendor}) => vendor.setMode(mode));
  await getBody(owner.post(`/bookings/${booking.id}/cancel`));
  const lines = await Promise.all(
    outages.map(outage => checkErrorAndRecovery(outage, mode)),
  );
  return lines.join('\n');
}
