import type { DrawOptions, Layer } from '../layers';

export type PieceOptions = DrawOptions & {
  /** The colour of the sauce that the piece sits in. A stewed piece has no grill marks. */
  stewColour: string | undefined;
};

export type Topping = {
  /** Draws one piece at the origin, its long side on the x axis. */
  draw: (options: PieceOptions) => Layer[];
  colour: string;
  /** Half the length and half the width of one piece. */
  radii: [x: number, y: number];
  /** Pieces in one serving, before a plating reduces it to fit. */
  count: number;
  /** A `side` stays out of the sauce where there is room. A `garnish` is used sparingly. */
  role?: 'side' | 'garnish';
};
