import { getRanking } from '../services/popularity';
import { defineCallable } from './define-callable';

export const getPopularity = defineCallable('getPopularity', async () => ({
  ranking: await getRanking(),
}));
