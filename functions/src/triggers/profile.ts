import { onDocumentUpdated } from 'firebase-functions/firestore';
import { refreshHousehold } from '../services/household/membership';
import { FUNCTION_OPTIONS } from '../settings';

/** A phone writes its profile directly, so only a trigger can tell the other phones of a new diet. */
export const shareProfileChange = onDocumentUpdated(
  { ...FUNCTION_OPTIONS, document: 'profiles/{userId}', retry: true },
  async ({ data }) => {
    const ownerId: string | undefined = data?.after.get('household_id');
    if (ownerId) await refreshHousehold(ownerId);
  },
);
