import fc from 'fast-check';
import {LIMITS} from '../../domain/rules/limits';
import {
  transferPaidAmounts,
  fillBlankNames,
  getShareAmount,
} from '../../domain/rules/split';

const sharesArbitrary = fc
  .record({
    rupees: fc.integer({min: 1, max: 600_000}),
    playerCount: fc.integer({min: 2, max: LIMITS.maxSplitPlayers}),
  })
  .map(({rupees, playerCount}) => ({
    total: rupees * 100,
    amounts: Array.from({length: playerCount}, (_, index) =>
      getShareAmount(rupees * 100, playerCount, index),
    ),
  }));

describe('getShareAmount', () => {
  test('gives whole rupees that add up to the total', () => {
    fc.assert(
      fc.property(sharesArbitrary, ({total, amounts}) => {
        expect(amounts.filter(amount => amount % 100 !== 0)).toEqual([]);
        expect(amounts.reduce((sum, amount) => sum + amount)).toBe(total);
      }),
      {seed: 1},
    );
  });

  test('gives shares that differ by at most one rupee', () => {
    fc.assert(
      fc.property(sharesArbitrary, ({amounts}) => {
        expect(Math.max(...amounts) - Math.min(...amounts)).toBeLessThanOrEqual(
          100,
        );
      }),
      {seed: 1},
    );
  });
});

test('fillBlankNames names the organiser and numbers the others', () => {
  expect(fillBlankNames(['', 'Ravi', ''], 'Asha')).toEqual([
    'Asha',
    'Ravi',
    'Player 3',
  ]);
});

describe('transferPaidAmounts', () => {
  const previousPlayers = [
    {name: 'Asha', paidAmount: null},
    {name: 'Ravi', paidAmount: null},
    {name: 'Sam', paidAmount: 60_000},
  ];

  test.each([
    ['follows a name to its new index', ['Asha', 'sam'], [null, 60_000]],
    ['is kept after a rename', ['Asha', 'Ravi', 'Samir'], [null, null, 60_000]],
    [
      'is not copied to a new player at the old index',
      ['Asha', 'Sam', 'Zoya'],
      [null, 60_000, null],
    ],
    [
      'is not copied to a second player of that name',
      ['Asha', 'Ravi', 'Sam', 'Sam'],
      [null, null, 60_000, null],
    ],
    [
      'is not taken by an organiser of that name',
      ['Sam', 'Ravi', 'Sam'],
      [null, null, 60_000],
    ],
  ])('a paid amount %s', (_title, names, expected) => {
    expect(
      transferPaidAmounts(previousPlayers, names).map(
        player => player.paidAmount,
      ),
    ).toEqual(expected);
  });
});
