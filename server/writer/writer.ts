import assert from 'node:assert';
import type {RouteName} from '../../domain/api/routes';
import type {ServerContext} from '../context';
import {runHandler} from '../handlers';
import {JOBS} from '../jobs/jobs';
import {createJobRunner, type JobRunner} from '../jobs/runner';

/** Everything in the server that writes to the database: the jobs, and every route whose method is not GET. */
export interface Writer {
  runHandler(routeName: RouteName, request: object): Promise<string>;
  jobRunner: JobRunner;
  onCommit(listener: () => void): void;
}

/** A writer on the calling thread. */
export function createWriter(context: ServerContext): Writer {
  const {onCommit} = context.db;
  return {
    async runHandler(routeName, request) {
      const body = await runHandler(context, routeName, request);
      assert(typeof body === 'string', `${routeName} must return a JSON value`);
      return body;
    },
    jobRunner: createJobRunner(context, JOBS, onCommit),
    onCommit,
  };
}
