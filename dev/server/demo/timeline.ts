import type {TestServer} from '../../../test/support/server';

export type SeedServer = Pick<
  TestServer,
  'url' | 'context' | 'clock' | 'gateway' | 'smsRelay' | 'runJobs'
>;

export interface Step {
  runAt: number;
  /** Steps at the same instant run concurrently, except those of one actor. */
  actor: string;
  run(): Promise<unknown>;
}

/** Moves the server's clock through `steps` in order, running the due jobs at each instant. */
export async function runTimeline(
  server: SeedServer,
  steps: Step[],
): Promise<void> {
  const instants = [...new Set(steps.map(step => step.runAt))].sort(
    (first, second) => first - second,
  );
  for (const instant of instants) {
    server.clock.set(instant);
    await server.runJobs();
    const queues = new Map<string, Promise<unknown>>();
    for (const {actor, run} of steps.filter(step => step.runAt === instant)) {
      queues.set(actor, Promise.resolve(queues.get(actor)).then(run));
    }
    await Promise.all(queues.values());
  }
}
