import { describe, expect, it } from 'vitest';
import type { DrawableDish } from '../drawing/draw-dish';
import { getPicture } from '../picture-cache';

const AKARA: DrawableDish = {
  id: 'ng-akara',
  country: 'NG',
  art: { vessel: 'leaf', plating: 'pile', toppings: [{ kind: 'fritter' }] },
};

describe('getPicture', () => {
  it('returns the cached picture for an equal dish', () => {
    expect(getPicture(structuredClone(AKARA), 'thumb')).toBe(getPicture(AKARA, 'thumb'));
  });

  it('redraws a dish whose art was edited', () => {
    const editedDish: DrawableDish = { ...AKARA, art: { ...AKARA.art, vessel: 'plate' } };
    expect(getPicture(editedDish, 'thumb')).not.toEqual(getPicture(AKARA, 'thumb'));
  });

  it('caches each level of detail separately', () => {
    expect(getPicture(AKARA, 'full')).not.toEqual(getPicture(AKARA, 'thumb'));
  });
});
