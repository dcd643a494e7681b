// npm run soak -- SEED: plays simulated phones until a million alerts have fallen due.
// The store imports React Native, so the stories run under Jest, with its "app" settings.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import jestConfig from '../jest.config.js';

const ALERTS = 1_000_000;
const PROCESSES = 2;
const SEEDS_PER_PROCESS = 1000;
const TIME_LIMIT = 6 * 60 * 60 * 1000;

const jestProgram = fileURLToPath(import.meta.resolve('jest/bin/jest'));

const app = jestConfig.projects.find(({ displayName }) => displayName === 'app');

const config = {
  ...app,
  rootDir: join(import.meta.dirname, '..'),
  testMatch: ['<rootDir>/test/simulation/soak.js'],
  testTimeout: TIME_LIMIT,
  sandboxInjectedGlobals: [...app.sandboxInjectedGlobals, 'Date'],
};

async function playShare(firstSeed) {
  const folder = await mkdtemp(join(tmpdir(), 'chimeday-soak-'));
  try {
    const reportFile = join(folder, 'report.json');
    const share = { firstSeed, alerts: ALERTS / PROCESSES, reportFile };
    const jest = spawn(process.execPath, [jestProgram, '-i', '--config', JSON.stringify(config)], {
      env: { ...process.env, SOAK_SHARE: JSON.stringify(share) },
      stdio: 'inherit',
    });
    const [exitCode] = await once(jest, 'exit');
    if (exitCode !== 0) throw new Error(`The stories from seed ${firstSeed} on did not finish`);
    return JSON.parse(await readFile(reportFile, 'utf8'));
  } finally {
    await rm(folder, { recursive: true });
  }
}

function totalOf(reports) {
  const total = { stories: reports.length };
  for (const { counts } of reports) {
    for (const [name, count] of Object.entries(counts)) total[name] = (total[name] ?? 0) + count;
  }
  return total;
}

function printTotals(reports) {
  const rows = {};
  for (const name of new Set(reports.map(({ phone }) => phone))) {
    rows[name] = totalOf(reports.filter(({ phone }) => phone === name));
  }
  console.table({ ...rows, All: totalOf(reports) });
}

const describeFaults = ({ seed, owner, phone, faults }) =>
  Object.entries(faults)
    .filter(([, found]) => found.length > 0)
    .map(
      ([property, found]) =>
        `Story ${seed} (${owner} owner, ${phone}): ${found.length} ${property}, first ${found[0]}`,
    );

const seed = process.argv[2] ?? '1';
if (!/^\d{1,6}$/.test(seed)) {
  console.error('Usage: npm run soak -- SEED, where SEED is a whole number below 1,000,000');
  process.exit(2);
}

const shares = Array.from({ length: PROCESSES }, (_, index) =>
  playShare((Number(seed) * PROCESSES + index) * SEEDS_PER_PROCESS),
);
const reports = (await Promise.all(shares)).flat();
const faults = reports.flatMap(describeFaults);
printTotals(reports);
console.log(faults.length === 0 ? 'No property was broken.' : faults.join('\n'));
process.exitCode = faults.length === 0 ? 0 : 1;
