import { FieldValue } from 'firebase-admin/firestore';
import { findUserByEmail } from '../functions/src/storage/auth-users';
import { getAuthAdmin, getCollection } from '../functions/src/storage/firebase';

export const SAMPLE_PASSWORD = 'calebasse-dev';

export const SAMPLE_ACCOUNTS = [
  { email: 'cook@calebasse.test', role: 'cook' },
  { email: 'editor@calebasse.test', role: 'editor' },
] as const;

/** Creates an account that has finished onboarding, and returns its uid. */
export const createAccount = async (email: string, profileFields: object = {}): Promise<string> => {
  const { uid } = await getAuthAdmin().createUser({
    email,
    password: SAMPLE_PASSWORD,
    emailVerified: true,
  });
  await getCollection('profiles')
    .doc(uid)
    .set({
      household_size: 4,
      diet_flags: [],
      disliked: [],
      favourite_countries: ['SN', 'CI'],
      locale: 'fr',
      created_at: FieldValue.serverTimestamp(),
      ...profileFields,
    });
  return uid;
};

export const createSampleAccounts = async (): Promise<void> => {
  for (const { email, role } of SAMPLE_ACCOUNTS) {
    if (!(await findUserByEmail(email))) await createAccount(email, { role });
  }
};
