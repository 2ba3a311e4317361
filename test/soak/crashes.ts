import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {buildWebhookRequest} from '../standIns/gateway/webhooks';
import {getBody, getOutcome, type ApiClient} from '../support/apiClient';
import {
  createTurf,
  reloadBooking,
  requestHold,
  type TestUser,
} from '../support/serverActions';
import {WEBHOOK_SECRET} from '../support/vendors';
import {waitUntil} from '../support/waitUntil';
import {getClient, type Cluster} from './cluster';
import {getSlotRange} from './slots';

const KILL_COUNT = 20;
const WORKER_COUNT = 32;
const TURF_COUNT = 40;
const WRITES_BETWEEN_KILLS = 200;
/** Processes killed at once, in turn. Killing both makes the next one recover the write-ahead log. */
const KILLS_PER_ROUND = [1, 1, 2];

interface Load {
  cluster: Cluster;
  turfs: {id: string}[];
  isRunning: boolean;
  flowCount: number;
  writeCount: number;
  retryCount: number;
  /** Each booking as the server last acknowledged it. */
  bookings: {id: string; player: TestUser; orderId: string; status: string}[];
}

/** Repeats a request that a kill has interrupted, as the app and the gateway do. */
async function sendRequestWithRetry<Result>(
  load: Load,
  sendRequest: () => Promise<Result>,
): Promise<Result> {
  return waitUntil('a request gets a response', () =>
    sendRequest().catch(error => {
      // `fetch` reports a broken connection as a TypeError.
      assert.ok(error instanceof TypeError, error);
      load.retryCount++;
      return undefined;
    }),
  );
}

async function payOrder(load: Load, orderId: string) {
  const event = load.cluster.release.gateway.recordPayment(orderId);
  const status = await sendRequestWithRetry(load, async () => {
    const url = `${await load.cluster.getNextUrl()}/webhooks/payments`;
    const response = await fetch(
      url,
      buildWebhookRequest(WEBHOOK_SECRET, event),
    );
    await response.arrayBuffer();
    return response.status;
  });
  assert.equal(status, 200);
}

/** Two flows compete for each slot. The flow that gets the hold pays, and every third one cancels. */
async function runBookingFlow(load: Load, flowIndex: number) {
  const {cluster, turfs} = load;
  const player = cluster.players[flowIndex % cluster.players.length]!;
  const sendPlayerRequest = <Result>(
    sendRequest: (client: ApiClient) => Promise<Result>,
  ) =>
    sendRequestWithRetry(load, async () =>
      sendRequest(await getClient(cluster, player)),
    );
  const slotIndex = Math.floor(flowIndex / 2);
  const id = randomUUID();
  const hold = sendPlayerRequest(client =>
    requestHold(client, turfs[slotIndex % TURF_COUNT]!, {
      id,
      ...getSlotRange(Math.floor(slotIndex / TURF_COUNT)),
    }),
  );
  if ((await getOutcome(hold)) === '409 slot_taken') {
    return;
  }
  await getBody(hold);
  const {orderId} = await getBody(
    sendPlayerRequest(client => client.post(`/bookings/${id}/pay`)),
  );
  await payOrder(load, orderId);
  const isCancelled = flowIndex % 3 === 0;
  if (isCancelled) {
    await getBody(
      sendPlayerRequest(client => client.post(`/bookings/${id}/cancel`)),
    );
  }
  load.writeCount += isCancelled ? 4 : 3;
  load.bookings.push({
    id,
    player,
    orderId,
    status: isCancelled ? 'cancelled' : 'confirmed',
  });
}

async function runWorker(load: Load) {
  while (load.isRunning) {
    await runBookingFlow(load, load.flowCount++);
  }
}

async function killServers(load: Load) {
  const {servers, release} = load.cluster;
  let killCount = 0;
  for (
    let roundIndex = 0;
    killCount < KILL_COUNT && load.isRunning;
    roundIndex++
  ) {
    const targetCount = load.writeCount + WRITES_BETWEEN_KILLS;
    await waitUntil(
      'the load has made progress',
      () => load.writeCount >= targetCount,
    );
    const targetServers = servers.splice(
      0,
      KILLS_PER_ROUND[roundIndex % KILLS_PER_ROUND.length],
    );
    killCount += targetServers.length;
    await Promise.all(
      targetServers.map(async targetServer => {
        await targetServer.kill('SIGKILL');
        servers.push(await release.startServer());
      }),
    );
  }
}

async function assertNoLostWrite({cluster, bookings}: Load) {
  for (const {player, ...expected} of bookings) {
    const {id, status, payment} = await reloadBooking(
      await getClient(cluster, player),
      expected,
    );
    assert.deepEqual({id, status, orderId: payment?.gatewayOrderId}, expected);
  }
}

export async function runCrashes(cluster: Cluster): Promise<string> {
  const owner = await getClient(cluster, cluster.owner);
  const load: Load = {
    cluster,
    turfs: await Promise.all(
      Array.from({length: TURF_COUNT}, () => createTurf(owner)),
    ),
    isRunning: true,
    flowCount: 0,
    writeCount: 0,
    retryCount: 0,
    bookings: [],
  };
  const workers = Promise.all(
    Array.from({length: WORKER_COUNT}, () => runWorker(load)),
  );
  await Promise.race([killServers(load), workers]).finally(() => {
    load.isRunning = false;
  });
  await workers;
  await assertNoLostWrite(load);
  return `Crashes: ${KILL_COUNT} kills cut off ${load.retryCount} requests; all ${load.writeCount} acknowledged writes to ${load.bookings.length} bookings survived`;
}
