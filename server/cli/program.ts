import {Command} from 'commander';
import type {ActionRunner} from './action';
import {addBackupCommand} from './commands/backup';
import {addPayoutsCommands} from './commands/payouts';
import {addRefundsCommands} from './commands/refunds';
import {addReviewsCommands} from './commands/reviews';
import {addSportsCommands} from './commands/sports';
import {addTurfCommands} from './commands/turf';

/** After printing help or a usage error, the program throws a `CommanderError` instead of exiting. */
export function createAdminProgram(runAction: ActionRunner): Command {
  const program = new Command('npm run admin --')
    .description('Operator commands for the Pitchlight data in DATA_DIR.')
    .exitOverride();
  addSportsCommands(program, runAction);
  addTurfCommands(program, runAction);
  addPayoutsCommands(program, runAction);
  addReviewsCommands(program, runAction);
  addRefundsCommands(program, runAction);
  addBackupCommand(program, runAction);
  return program;
}
