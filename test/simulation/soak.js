// One process's share of the soak. Only scripts/soak.mjs runs it, and prints its report.
import { writeFileSync } from 'node:fs';
import { PHONES, simulate } from './simulate';
import { QUIET_OWNER, RESTLESS_OWNER, storyOf } from './stories';

const OWNERS = [RESTLESS_OWNER, QUIET_OWNER];
const KINDS = OWNERS.flatMap((owner) => PHONES.map((phone) => ({ owner, phone })));

test('stories are played until enough alerts have been judged', async () => {
  const { firstSeed, alerts, reportFile } = JSON.parse(process.env.SOAK_SHARE);
  const reports = [];
  let judged = 0;
  while (judged < alerts) {
    const seed = firstSeed + reports.length;
    const { owner, phone } = KINDS[reports.length % KINDS.length];
    const { counts, faults } = await simulate(storyOf(seed, owner), phone.capacity);
    reports.push({ seed, owner: owner.name, phone: phone.name, counts, faults });
    judged += counts.due - counts.withdrawn;
  }
  writeFileSync(reportFile, JSON.stringify(reports));
});
