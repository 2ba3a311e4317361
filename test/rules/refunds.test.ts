import {summarisePayments, summariseRefunds} from '../../domain/rules/refunds';

test('a pending refund is reported before one that has settled', () => {
  expect(
    summariseRefunds([
      {status: 'processed', amount: 40_000},
      {status: 'pending', amount: 80_000},
      {status: 'pending', amount: 30_000},
    ]),
  ).toEqual({status: 'pending', amount: 110_000});
});

test('after a move to a lower price, the amount paid includes the refund', () => {
  expect(
    summarisePayments({
      status: 'confirmed',
      amount: 80_000,
      refunds: [{status: 'pending', amount: 40_000}],
    }),
  ).toEqual({paid: 120_000, net: 80_000});
});

test('a cancelled booking costs nothing after its refund', () => {
  expect(
    summarisePayments({
      status: 'cancelled',
      amount: 120_000,
      refunds: [{status: 'processed', amount: 120_000}],
    }),
  ).toEqual({paid: 120_000, net: 0});
});
