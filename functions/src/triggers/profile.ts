import { FUNCTIONS_REGION } from '@calebasse/core';
import { onDocumentUpdated } from 'firebase-functions/firestore';
import { refreshHousehold } from '../services/household/membership';

/** A phone writes its profile directly, so only a trigger can tell the other phones of a new diet. */
export const shareProfileChange = onDocumentUpdated(
  { document: 'profiles/{userId}', region: FUNCTIONS_REGION, retry: true },
  async ({ data }) => {
    const ownerId: string | undefined = data?.after.get('household_id');
    if (ownerId) await refreshHousehold(ownerId);
  },
);
