import { describe, expect, it } from 'vitest';
import { fillShape, type Layer, omitOnThumb, strokeShape } from '../drawing/layers';
import { serialiseLayers } from '../drawing/serialise';

const serialiseThumbData = (layer: Layer): string | undefined =>
  serialiseLayers([layer], 'thumb')[0]?.data;

describe('serialiseLayers', () => {
  it('measures a move from the start of the subpath that was just closed', () => {
    const layer = fillShape('M1 1L5 1L5 5ZM10 0L8 0', '#000000');
    expect(serialiseThumbData(layer)).toBe('M2 2l8 0l0 8zm18-2l-4 0');
  });

  it('applies an offset to the first move only', () => {
    const layer = { ...fillShape('M0 0L5 0', '#000000'), offset: { x: 3, y: -1 } };
    expect(serialiseThumbData(layer)).toBe('M6 -2l10 0');
  });

  it('gives a dot a non-zero length', () => {
    expect(serialiseThumbData(strokeShape('M0 0L0 0', '#000000', 2))).toBe('M0 0l1 0');
  });

  it('omits full-only layers from a thumb', () => {
    expect(serialiseThumbData(omitOnThumb(fillShape('M0 0L5 0', '#000000')))).toBeUndefined();
  });
});
