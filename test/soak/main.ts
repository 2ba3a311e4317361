// `npm run soak`: races, crashes and vendor outages against the built server.
import assert from 'node:assert/strict';
import {formatRupees} from '../../domain/rules/format';
import {buildServer} from '../../scripts/serverBundle';
import {getDataPaths} from '../../server/dataDirectory';
import {openDatabase} from '../../server/db/database';
import {assertNoOverlap} from '../support/liveRows';
import {deployRelease, type Release} from '../support/release';
import {createTemporaryDirectory} from '../support/server';
import {waitUntil} from '../support/waitUntil';
import {startCluster} from './cluster';
import {runCrashes} from './crashes';
import {runOutage} from './outages';
import {runRace} from './race';

async function auditRelease(release: Release): Promise<string> {
  const db = openDatabase(getDataPaths(release.settings.DATA_DIR).databaseFile);
  assert.equal(db.connection.pragma('integrity_check', {simple: true}), 'ok');
  assertNoOverlap(db, Date.now());
  const salesAmount = db.getNumber(
    "SELECT total(amount) FROM bookings WHERE status = 'confirmed'",
  );
  db.connection.close();
  await waitUntil(
    `the gateway retains ${salesAmount} paise`,
    () => release.gateway.getNetAmount() === salesAmount,
  );
  assert.equal(/.*"stack".*/.exec(release.getOutput())?.[0], undefined);
  return `Audit: no overlap and no logged error; the gateway retains ${formatRupees(salesAmount)}, the total of the confirmed bookings`;
}

async function runSoak() {
  const releaseDirectory = createTemporaryDirectory();
  buildServer(releaseDirectory);
  const release = await deployRelease(releaseDirectory);
  try {
    const cluster = await startCluster(release);
    console.log(await runRace(cluster));
    console.log(await runCrashes(cluster));
    console.log(await runOutage(cluster, 'fail'));
    console.log(await runOutage(cluster, 'hang'));
    console.log(await auditRelease(release));
    console.log(`Passed in ${process.uptime().toFixed(0)} s`);
  } finally {
    await release.close();
  }
}

runSoak();
