import {openDatabase} from '../../server/db/database';

test('a failed write is rolled back without affecting the others in its batch', async () => {
  const db = openDatabase(':memory:');
  const insertSport = (code: string) =>
    db.run("INSERT INTO sports (code, label) VALUES (?, 'Test')", code);
  const results = await Promise.allSettled([
    db.write(() => insertSport('hockey')),
    db.write(() => {
      insertSport('tennis');
      throw new Error('Expected failure');
    }),
    db.write(() => insertSport('padel')),
  ]);
  expect(results.map(result => result.status)).toEqual([
    'fulfilled',
    'rejected',
    'fulfilled',
  ]);
  expect(db.all("SELECT code FROM sports WHERE label = 'Test'")).toEqual([
    {code: 'hockey'},
    {code: 'padel'},
  ]);
});
