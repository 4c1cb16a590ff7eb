import { describe, expect, test } from 'vitest';
import { readSets, SCORERS, scoreDiet, scoreSet } from './scorers';

const TIMEOUT_MS = 120_000;
/** `npm run assistant:score` checks the diet on every case. */
const DIET_SAMPLE_INTERVAL = 4;

const listMissedGoals = async (cases, scoreCase) =>
  (await scoreSet(cases, scoreCase))
    .filter(({ meetsGoal }) => !meetsGoal)
    .map(({ name, hits, total }) => `${name}: ${hits.length}/${total}`);

describe.each(readSets())('$name', { timeout: TIMEOUT_MS }, ({ format, cases }) => {
  test('no answer breaks a saved diet', async () => {
    const sample = cases.filter((_, position) => position % DIET_SAMPLE_INTERVAL === 0);
    expect(await listMissedGoals(sample, scoreDiet)).toEqual([]);
  });

  if (format in SCORERS)
    test('the answers meet the goals', async () => {
      expect(await listMissedGoals(cases, SCORERS[format])).toEqual([]);
    });
});
