import assert from 'node:assert/strict';
import {getBody, getOutcome} from '../support/apiClient';
import {createTurf, requestHold} from '../support/serverActions';
import {getClient, type Cluster} from './cluster';
import {getSlotRange} from './slots';

const ROUND_COUNT = 30;

async function runRound(
  cluster: Cluster,
  turf: {id: string},
  roundIndex: number,
) {
  const attempts = await Promise.all(
    cluster.players.map(async player => {
      const client = await getClient(cluster, player);
      const request = requestHold(client, turf, getSlotRange(roundIndex));
      return {
        client,
        booking: (await request).body,
        outcome: await getOutcome(request),
      };
    }),
  );
  const successfulAttempts = attempts.filter(
    ({outcome}) => outcome !== '409 slot_taken',
  );
  assert.deepEqual(
    successfulAttempts.map(({outcome}) => outcome),
    ['201'],
  );
  // Paid, so that a player who succeeds in several rounds stays within the limit of live holds.
  const {client, booking} = successfulAttempts[0]!;
  const {orderId} = await getBody(client.post(`/bookings/${booking.id}/pay`));
  await cluster.release.gateway.payOrder(orderId);
}

export async function runRace(cluster: Cluster): Promise<string> {
  const turf = await createTurf(await getClient(cluster, cluster.owner));
  for (let roundIndex = 0; roundIndex < ROUND_COUNT; roundIndex++) {
    await runRound(cluster, turf, roundIndex);
  }
  const playerCount = cluster.players.length;
  return `Race: ${ROUND_COUNT} rounds of ${playerCount} players, each with one hold and ${playerCount - 1} answers of 409 slot_taken`;
}
