import path from 'node:path';
import {openDatabase} from '../../server/db/database';
import {getTurfIndex} from '../../server/turfs/turfIndex';
import {setUpVenue} from '../support/serverFixture';

test('sees a suspension by another connection on the next read', async () => {
  const {server, turf} = await setUpVenue();
  const filename = path.join(server.context.photoDirectory, 'shared.db');
  server.db.run('VACUUM INTO ?', filename);
  const [reader, writer] = [openDatabase(filename), openDatabase(filename)];
  expect(getTurfIndex(reader).byId.size).toBe(1);

  writer.run("UPDATE turfs SET status = 'suspended'");

  expect(getTurfIndex(reader).byId.size).toBe(0);
  reader.connection.close();
  writer.connection.close();
});

test('keeps nothing from a write that is rolled back', async () => {
  const {
    server: {db},
    turf,
  } = await setUpVenue();
  getTurfIndex(db);
  const failedWrite = db.write(() => {
    db.run("UPDATE turfs SET name = 'Rolled back'");
    throw new Error('Write failed');
  });
  await expect(failedWrite).rejects.toThrow('Write failed');

  // This edit reuses the revision number of the one that was rolled back.
  db.run("UPDATE turfs SET city = 'Mysuru'");

  expect(getTurfIndex(db).byId.get(turf.id)?.turf).toMatchObject({
    name: turf.name,
    city: 'Mysuru',
  });
});
