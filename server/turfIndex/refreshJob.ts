import type {Job} from '../jobs/job';
import {getAvailabilityIndex} from './availabilityIndex';

/** Keeps the index near the change feed, so that the first read after a burst of writes has little to apply. */
export const INDEX_REFRESH_JOB: Job = {
  name: 'indexRefresh',
  intervalMs: 100,
  runStep({db}) {
    db.read(() => getAvailabilityIndex(db));
    return 0;
  },
};
