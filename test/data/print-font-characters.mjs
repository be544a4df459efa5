// Runs in its own process, because fontkit is an ES module that Jest cannot load.
import { openSync } from 'fontkit';

process.stdout.write(String.fromCodePoint(...openSync(process.argv[2]).characterSet));
