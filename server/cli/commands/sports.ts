import type {Command} from 'commander';
import {sportCodeSchema} from '../../../domain/api/fields';
import {createNotFoundError} from '../../http/apiError';
import {
  listAllSports,
  markSportRetired,
  upsertActiveSport,
} from '../../sports/queries';
import type {ActionRunner, AdminContext} from '../action';
import {createArgumentParser, parseShortText} from '../arguments';
import {formatTable} from '../output';

const parseCode = createArgumentParser(
  sportCodeSchema,
  '2 to 32 lower-case letters, digits or underscores, such as box_cricket',
);

function formatSports({db}: AdminContext): string[] {
  const rows = listAllSports(db).map(sport => ({
    Code: sport.code,
    Status: sport.active ? 'active' : 'retired',
    Label: sport.label,
  }));
  return formatTable(rows, 'There are no sports.');
}

async function addSport(
  {db}: AdminContext,
  code: string,
  label: string,
): Promise<string[]> {
  await db.write(() => upsertActiveSport(db, code, label));
  return [`Sport ${code} is active with the label "${label}".`];
}

async function retireSport(
  {db}: AdminContext,
  code: string,
): Promise<string[]> {
  if (!(await db.write(() => markSportRetired(db, code)))) {
    throw createNotFoundError('Sport', code);
  }
  return [`Sport ${code} is retired. Existing bookings are unchanged.`];
}

export function addSportsCommands(
  program: Command,
  runAction: ActionRunner,
): void {
  const sports = program
    .command('sports')
    .description('list, add and retire sports');
  sports
    .command('list')
    .description('list every sport')
    .action(() => runAction(formatSports));
  sports
    .command('add')
    .description('add a sport, or relabel and reactivate an existing one')
    .argument('<code>', 'permanent code, such as pickleball', parseCode)
    .argument('<label>', 'name that users see', parseShortText)
    .action((code: string, label: string) =>
      runAction(context => addSport(context, code, label)),
    );
  sports
    .command('retire <code>')
    .description('stop offering a sport')
    .action((code: string) => runAction(context => retireSport(context, code)));
}
