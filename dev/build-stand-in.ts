import { runCommand } from '../scripts/run-command';
import { buildStandInDatabase } from './stand-in-database';

runCommand(buildStandInDatabase);
