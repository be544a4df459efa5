import { buildBundledData } from './bundled-data';
import { runCommand } from './run-command';

runCommand(buildBundledData);
