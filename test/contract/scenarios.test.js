// The scenarios that keep the JavaScript ringing rules and the Kotlin core from drifting apart.
import fs from 'node:fs';
import path from 'node:path';
import { playScenario } from './playScenario';

const folder = path.join(__dirname, 'scenarios');
const scenarios = fs
  .readdirSync(folder)
  .map((name) => JSON.parse(fs.readFileSync(path.join(folder, name), 'utf8')));

const comparable = ({ title, as, at }) => ({ title, as, at: new Date(at) });

test.each(scenarios.map((scenario) => [scenario.title, scenario]))('%s', async (_, scenario) => {
  const phone = await playScenario(scenario);

  expect(phone.deliveries.map(comparable)).toEqual(scenario.deliveries.map(comparable));
  expect(await phone.pendingIds()).toEqual(scenario.pendingIds);
  expect(await phone.readOutcomes()).toEqual(scenario.outcomes);
});
