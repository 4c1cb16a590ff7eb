import QuickLRU from 'quick-lru';
import { type DrawableDish, drawDish, type Picture } from './drawing/draw-dish';
import type { Detail } from './drawing/layers';

// QuickLRU holds up to twice `maxSize` entries: about 3 MB of path data in total.
const caches: Record<Detail, QuickLRU<string, Picture>> = {
  thumb: new QuickLRU({ maxSize: 120 }),
  full: new QuickLRU({ maxSize: 8 }),
};

export const getPicture = (dish: DrawableDish, detail: Detail): Picture => {
  // An editor can change a recipe's art, so the id alone is not a sufficient key.
  const key = JSON.stringify([dish.id, dish.country, dish.art]);
  const cachedPicture = caches[detail].get(key);
  if (cachedPicture) return cachedPicture;

  const picture = drawDish(dish, detail);
  caches[detail].set(key, picture);
  return picture;
};
