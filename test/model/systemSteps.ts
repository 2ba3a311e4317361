import fc from 'fast-check';
import {PAISE_PER_RUPEE} from '../../domain/rules/price';
import {DAY_MINUTES, MINUTE_MS} from '../../domain/rules/time';
import {findUser} from '../../server/account/queries';
import {listDuePayees} from '../../server/payouts/dueQueries';
import {listFailedRefunds} from '../../server/refunds/queries';
import {findTurf} from '../../server/turfs/queries';
import {runAdmin} from '../support/admin';
import {getOutcome} from '../support/apiClient';
import {
  getPlayer,
  getVenue,
  PLAYER_COUNT,
  VENUES,
  type ModelState,
} from './state';
import {anyOwnerIndex, anyRecentIndex, defineStep, pickRecent} from './step';

const anyUserIndex = fc.nat(PLAYER_COUNT + VENUES.length - 1);

/** Players come first, then owners. */
async function getUser(state: ModelState, userIndex: number) {
  return userIndex < PLAYER_COUNT
    ? getPlayer(state, userIndex)
    : (await getVenue(state, userIndex - PLAYER_COUNT)).owner;
}

function defineTimeStep(name: string, weight: number, minuteCounts: number[]) {
  return defineStep(
    name,
    weight,
    {minuteCount: fc.constantFrom(...minuteCounts)},
    async ({server}, {minuteCount}) => {
      server.clock.advance(minuteCount * MINUTE_MS);
      return 'done';
    },
  );
}

/** Time, jobs, account deletion and the operator's commands. */
export const systemSteps = [
  defineTimeStep('advanceMinutes', 8, [1, 5, 10, 12, 12, 45]),
  defineTimeStep(
    'advanceDays',
    3,
    [0.25, 0.5, 0.5625, 1, 3, 15].map(dayCount => dayCount * DAY_MINUTES),
  ),

  defineStep('runJobs', 8, {}, async ({server}) => {
    await server.runJobs();
    return 'done';
  }),

  defineStep(
    'requestDeletion',
    1,
    {userIndex: anyUserIndex},
    async (state, {userIndex}) =>
      getOutcome(
        (await getUser(state, userIndex)).post('/me/deletion-request'),
      ),
  ),

  defineStep(
    'withdrawDeletion',
    10,
    {userIndex: anyUserIndex},
    async (state, {userIndex}) => {
      const user = await getUser(state, userIndex);
      return findUser(state.server.db, user.id)?.deletionRequestedAt
        ? getOutcome(user.delete('/me/deletion-request'))
        : undefined;
    },
  ),

  defineStep(
    'suspendTurf',
    1,
    {ownerIndex: anyOwnerIndex},
    async (state, {ownerIndex}) => {
      const {turf} = await getVenue(state, ownerIndex);
      await runAdmin(state.server, 'turf', 'suspend', turf.id);
      return 'done';
    },
  ),

  defineStep(
    'restoreTurf',
    30,
    {ownerIndex: anyOwnerIndex},
    async (state, {ownerIndex}) => {
      const {turf} = await getVenue(state, ownerIndex);
      if (findTurf(state.server.db, turf.id)?.status !== 'suspended') {
        return undefined;
      }
      await runAdmin(state.server, 'turf', 'restore', turf.id);
      return 'done';
    },
  ),

  defineStep('recordPayout', 1, {}, async ({server, payouts}) => {
    const payees = listDuePayees(server.db, server.clock.now());
    for (const {payeeId, amount} of payees) {
      payouts.push({payeeId, amount});
      await runAdmin(
        server,
        'payouts',
        'record',
        payeeId,
        `--amount=${amount / PAISE_PER_RUPEE}`,
        `--reference=UTR${payouts.length}`,
      );
    }
    return payees.length > 0 ? 'done' : undefined;
  }),

  defineStep(
    'retryRefund',
    1,
    {recentIndex: anyRecentIndex},
    async ({server}, {recentIndex}) => {
      const refund = pickRecent(listFailedRefunds(server.db), recentIndex);
      if (!refund) {
        return undefined;
      }
      await runAdmin(server, 'refunds', 'retry', refund.id);
      return 'done';
    },
  ),
];
