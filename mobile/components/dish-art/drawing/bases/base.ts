import type { DrawOptions, Layer } from '../layers';
import type { Zone } from '../zones';

export type BaseOptions = DrawOptions & {
  zone: Zone;
  /** The direction of an elongated base, in radians. */
  angle: number;
};

export type Base = {
  /**
   * How platings treat the base. Sauce is ladled onto a `heap`, surrounds a `ball`, lies on a
   * `sheet`, is served next to `bread`, and only dresses a `baked` dish.
   */
  form: 'heap' | 'ball' | 'sheet' | 'bread' | 'baked';
  colour: string;
  draw: (options: BaseOptions) => Layer[];
};
