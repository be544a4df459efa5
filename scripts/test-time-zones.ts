import { spawnSync } from 'node:child_process';

import { timeZoneOffsets } from '../test/support/time-zones';

const jestArguments = [
  require.resolve('jest/bin/jest'),
  '--runInBand',
  '--selectProjects=ios',
  '--testPathPattern=zones.test.ts$',
  `--setupFilesAfterEnv=${require.resolve('../test/support/assert-time-zone.ts')}`,
];

// Setting TZ inside Jest has no effect, so each zone has its own process.
for (const timeZone of Object.keys(timeZoneOffsets)) {
  console.log(`\nTZ=${timeZone}`);
  const { status } = spawnSync(process.execPath, jestArguments, {
    stdio: 'inherit',
    env: { ...process.env, TZ: timeZone },
  });
  if (status !== 0) process.exitCode = 1;
}
