import chunk from 'lodash/chunk.js';
import sortBy from 'lodash/sortBy.js';
import { getShardId } from '../schemas/catalogue-index';
import { RECIPES_PER_BATCH } from './limits';

/** Each batch fits one transaction and touches as few index shards as possible. */
export const splitIntoBatches = <Item extends { id: string }>(items: Item[]): Item[][] =>
  chunk(
    sortBy(items, ({ id }) => getShardId(id)),
    RECIPES_PER_BATCH,
  );
