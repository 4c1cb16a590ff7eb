import { HttpsError } from 'firebase-functions/https';
import { isEditor } from '../../storage/roles';

export const assertEditor = async (userId: string): Promise<void> => {
  if (!(await isEditor(userId))) {
    throw new HttpsError('permission-denied', `User "${userId}" does not have the editor role`);
  }
};
