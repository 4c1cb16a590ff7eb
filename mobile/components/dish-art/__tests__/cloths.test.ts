import { describe, expect, it } from 'vitest';
import { pickDye } from '../drawing/cloths';
import { createRandomRange } from '../drawing/random';

const SAFFRON_GROUND = '#E0A238';

const sampleGrounds = (sauceColour: string): string[] =>
  Array.from(
    { length: 30 },
    (_, index) => pickDye(createRandomRange(`seed-${index}`), 'SN', [sauceColour])[0],
  );

describe('pickDye', () => {
  it('never puts a gold sauce on a saffron cloth', () => {
    expect(sampleGrounds('#E5A033')).not.toContain(SAFFRON_GROUND);
  });

  it('can put a dark green sauce on a saffron cloth', () => {
    expect(sampleGrounds('#39551E')).toContain(SAFFRON_GROUND);
  });
});
