import type {OwnerTurf} from '../../../domain/api/ownerTurfs';
import {sumAmounts} from '../../../domain/rules/price';
import {addDays, DAY_MS, toIstDate} from '../../../domain/rules/time';
import {listDueBookings} from '../../../server/payouts/dueQueries';
import {recordPayout} from '../../../server/payouts/record';
import {getBody} from '../../../test/support/apiClient';
import {buildRange, type TestUser} from '../../../test/support/serverActions';
import {HISTORY_DAYS, RECENT_MS} from './games';
import {buildPhone} from './people';
import type {SeedServer, Step} from './timeline';

const PAYOUT_DAYS_AGO = [18, 11, 4];

/** The demo owner's profile, payouts, a weekly counter booking, a block and a mostly read inbox. */
export function planDemoOwnerSteps(
  server: SeedServer,
  owner: TestUser,
  [arena]: OwnerTurf[],
  now: number,
): Step[] {
  const arenaPath = `/owner/turfs/${arena?.id}`;
  const tomorrow = addDays(toIstDate(now), 1);

  // Both fall in the early afternoon, when no games are generated.
  async function fillCalendar(): Promise<void> {
    await getBody(
      owner.post(`${arenaPath}/blocks`, {
        ...buildRange('13:30', '15:00', tomorrow),
        pitchId: arena?.pitches[0]?.id,
        reason: 'Turf brushing',
      }),
    );
    await getBody(
      owner.post(`${arenaPath}/counter-bookings`, {
        ...buildRange('13:30', '15:00', tomorrow),
        customerName: 'Little Boots Academy',
        customerPhone: buildPhone('customer', 99),
        sport: 'football',
        weekCount: 8,
      }),
    );
  }

  // The operator records payouts from the command line, so they have no route.
  function payDueBookings(): void {
    const {db, clock} = server.context;
    const bookings = listDueBookings(db, owner.id, clock.now());
    recordPayout(server.context, {
      payeeId: owner.id,
      amount: sumAmounts(bookings),
      reference: `UTR${toIstDate(clock.now()).replaceAll('-', '')}4417`,
    });
  }

  return [
    ...PAYOUT_DAYS_AGO.map(dayCount => ({
      runAt: now - dayCount * DAY_MS,
      run: () => server.context.db.write(payDueBookings),
    })),
    {
      runAt: now - HISTORY_DAYS * DAY_MS,
      run: () =>
        getBody(
          owner.patch('/me', {
            homeCity: 'Bengaluru',
            payoutUpiId: 'nutmeg.demo@examplebank',
          }),
        ),
    },
    {
      runAt: now - RECENT_MS,
      run: () => getBody(owner.post('/notifications/read-all')),
    },
    {runAt: now, run: fillCalendar},
  ].map(step => ({...step, actor: owner.phone}));
}
