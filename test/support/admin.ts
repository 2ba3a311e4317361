import path from 'node:path';
import {createAdminProgram} from '../../server/cli/program';
import type {TestServer} from './server';

/** Runs an operator command in this process, on the server's database and clock. Returns its lines. */
export async function runAdmin(
  {db, clock, context}: TestServer,
  ...commandArguments: string[]
) {
  const dataDirectory = path.dirname(context.photoDirectory);
  let lines: string[] = [];
  await createAdminProgram(async action => {
    lines = await action({db, clock, dataDirectory});
  }).parseAsync(commandArguments, {from: 'user'});
  return lines;
}
