import type {ServerContext} from '../context';
import type {Job} from './job';

export interface JobRunner {
  /** Runs each job, in order, until it has nothing due. */
  runDueJobs(): Promise<void>;
  start(): void;
  /** Resolves when the steps in progress have finished. */
  stop(): Promise<void>;
}

export function createJobRunner(
  context: ServerContext,
  jobs: Job[],
  onCommit: (listener: () => void) => void,
): JobRunner {
  const activeRuns = new Map<Job, Promise<void>>();
  const timers: NodeJS.Timeout[] = [];
  let isStopped = false;

  async function drainJob(job: Job): Promise<void> {
    try {
      let rowCount = 1;
      while (rowCount > 0 && !isStopped) {
        rowCount = await job.runStep(context);
      }
    } catch (error) {
      context.logger.error(
        {job: job.name, stack: (error as Error).stack},
        'Job step failed',
      );
    }
  }

  /** Joins the job's run if one is in progress. */
  function runJob(job: Job): Promise<void> {
    const run =
      activeRuns.get(job) ??
      drainJob(job).finally(() => activeRuns.delete(job));
    activeRuns.set(job, run);
    return run;
  }

  return {
    async runDueJobs() {
      for (const job of jobs) {
        await runJob(job);
      }
    },

    start() {
      for (const job of jobs) {
        timers.push(setInterval(runJob, job.intervalMs, job));
        if (job.runsAfterCommit) {
          onCommit(() => runJob(job));
        }
      }
    },

    async stop() {
      isStopped = true;
      timers.forEach(clearInterval);
      await Promise.all(activeRuns.values());
    },
  };
}

export function combineJobRunners(runners: JobRunner[]): JobRunner {
  return {
    async runDueJobs() {
      for (const runner of runners) {
        await runner.runDueJobs();
      }
    },
    start: () => runners.forEach(runner => runner.start()),
    async stop() {
      await Promise.all(runners.map(runner => runner.stop()));
    },
  };
}
