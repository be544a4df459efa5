import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { buildIfStale, writeFileAtomically } from './incremental-build';

let directory: string;

const getPath = (name: string) => path.join(directory, name);

async function createBuiltStep() {
  writeFileAtomically(getPath('inputs/a'), 'first');
  const step = {
    inputPaths: [getPath('inputs')],
    outputPaths: [getPath('output')],
    digestPath: getPath('digest'),
    build: jest.fn(() => writeFileAtomically(getPath('output'), 'result')),
  };
  await buildIfStale(step);
  return step;
}

beforeEach(() => {
  directory = mkdtempSync(path.join(tmpdir(), 'incremental-build-'));
});

afterEach(() => rmSync(directory, { recursive: true }));

describe('buildIfStale', () => {
  test('skips a step whose files are unchanged', async () => {
    const step = await createBuiltStep();

    await buildIfStale(step);

    expect(step.build).toHaveBeenCalledTimes(1);
  });

  test.each(['inputs/a', 'inputs/b', 'output'])('rebuilds after a write to %s', async (name) => {
    const step = await createBuiltStep();
    writeFileAtomically(getPath(name), 'second');

    await buildIfStale(step);

    expect(step.build).toHaveBeenCalledTimes(2);
  });
});
