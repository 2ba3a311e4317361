import {readFile} from 'node:fs/promises';
import type {OwnerTurf} from '../../../domain/api/ownerTurfs';
import {DAY_MS, isOverlapping} from '../../../domain/rules/time';
import {getBody, type ApiClient} from '../../../test/support/apiClient';
import {uploadPhoto} from '../../../test/support/photoActions';
import {
  createTurf,
  signInOwner,
  signInUser,
  type TestUser,
} from '../../../test/support/serverActions';
import {TEST_LOGINS} from '../../testLogins';
import {renderPictures} from '../pictures/renderPictures';
import {planDemoOwnerSteps} from './demoOwner';
import {planDemoPlayerGames, planDemoPlayerSteps} from './demoPlayer';
import {HISTORY_DAYS, planGames, type Game} from './games';
import {planCounterStep, planOnlineSteps} from './gameSteps';
import {PLAYERS} from './people';
import {runTimeline, type SeedServer, type Step} from './timeline';
import {listVenues, type Venue} from './turfFields';

interface DemoData {
  player: TestUser;
  owner: TestUser;
  /** The first two belong to `owner`. */
  turfs: OwnerTurf[];
}

/** Drops the generated games that overlap one of the demo player's. */
function planVenueGames(venue: Venue, now: number): Game[] {
  const scriptedGames = planDemoPlayerGames(now).filter(
    game => game.venueName === venue.fields.name,
  );
  const generatedGames = planGames(venue, now).filter(
    game =>
      !scriptedGames.some(
        other =>
          other.pitchIndex === game.pitchIndex && isOverlapping(other, game),
      ),
  );
  return [...scriptedGames, ...generatedGames];
}

async function uploadPhotos(
  owner: ApiClient,
  turfId: string,
  files: string[],
): Promise<OwnerTurf> {
  for (const file of files) {
    await getBody(uploadPhoto(owner, {id: turfId}, await readFile(file)));
  }
  return getBody(owner.get(`/owner/turfs/${turfId}`));
}

/**
 * Fills an empty server through its HTTP API. The clock is moved back, taken through four weeks of
 * activity and left at the time it had on entry. A `cityCount` of 1 seeds only Bengaluru.
 */
export async function seedDemoData(
  server: SeedServer,
  {cityCount}: {cityCount?: number} = {},
): Promise<DemoData> {
  const venues = listVenues(cityCount);
  const albumsPromise = renderPictures(venues.map(venue => venue.pictures));
  const now = server.clock.now();
  server.clock.set(now - (HISTORY_DAYS + 7) * DAY_MS);

  const player = await signInUser(server, TEST_LOGINS.player);
  const owner = await signInOwner(server, TEST_LOGINS.owner);
  const otherPlayers = await Promise.all(
    PLAYERS.map(person => signInUser(server, person)),
  );

  const steps: Step[] = [];
  const listings = [];
  for (const venue of venues) {
    const turfOwner = venue.belongsToDemoOwner
      ? owner
      : await signInOwner(server, venue.manager);
    const turf: OwnerTurf = await createTurf(turfOwner, venue.fields);
    for (const game of planVenueGames(venue, now)) {
      const participants = {
        turf,
        owner: turfOwner,
        player:
          otherPlayers.find(({phone}) => phone === game.person.phone) ?? player,
      };
      steps.push(
        ...(game.counterPayment
          ? [planCounterStep(game, participants)]
          : planOnlineSteps(server, game, participants, now)),
      );
    }
    listings.push({turf, turfOwner});
  }

  const createdTurfs = listings.map(({turf}) => turf);
  await runTimeline(server, [
    ...steps,
    ...planDemoPlayerSteps(player, createdTurfs, now),
    ...planDemoOwnerSteps(server, owner, createdTurfs, now),
  ]);
  server.clock.set(now);
  await server.runJobs();

  const albums = await albumsPromise;
  const turfs = await Promise.all(
    listings.map(({turf, turfOwner}, index) =>
      uploadPhotos(turfOwner, turf.id, albums[index] ?? []),
    ),
  );
  return {player, owner, turfs};
}
