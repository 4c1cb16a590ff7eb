import { getCollection } from '../../functions/src/storage/firebase';

const getQuotaReference = (name: string, { userId }) =>
  getCollection('quotas').doc(`${name}_${userId}`);

export const setQuotaCount = (
  name: string,
  cook,
  count: number,
  resetsAtMs = Date.now() + 3_600_000,
) =>
  getQuotaReference(name, cook).set({
    subject: cook.userId,
    count,
    resets_at: new Date(resetsAtMs),
  });

export const readQuota = async (name: string, cook) =>
  (await getQuotaReference(name, cook).get()).data();
