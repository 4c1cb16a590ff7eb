import { type App, getApps, initializeApp } from 'firebase-admin/app';
import { type Auth, getAuth } from 'firebase-admin/auth';
import {
  type CollectionReference,
  type DocumentReference,
  type DocumentSnapshot,
  type Firestore,
  GrpcStatus,
  getFirestore,
  type Transaction,
} from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';

const TRANSACTION_MAX_ATTEMPTS = 10;
/** Firestore's limit for an `in` filter. */
export const MAX_IN_VALUE_COUNT = 30;

// Initialised on first use: the CLI imports this code during discovery, without credentials.
const getDefaultApp = (): App =>
  getApps().find(({ name }) => name === '[DEFAULT]') ?? initializeApp();

export const getDatabase = (): Firestore => getFirestore(getDefaultApp());
export const getAuthAdmin = (): Auth => getAuth(getDefaultApp());
export const getCollection = (path: string): CollectionReference => getDatabase().collection(path);

export const runTransaction = <Result>(
  update: (transaction: Transaction) => Promise<Result>,
): Promise<Result> =>
  getDatabase()
    .runTransaction(update, { maxAttempts: TRANSACTION_MAX_ATTEMPTS })
    .catch((error) => {
      if (error?.code !== GrpcStatus.ABORTED) throw error;
      throw new HttpsError(
        'aborted',
        `Still contended after ${TRANSACTION_MAX_ATTEMPTS} attempts; try again`,
      );
    });

/** `getAll` rejects an empty list of references. */
export const readDocuments = async (
  references: DocumentReference[],
  reader: Pick<Firestore, 'getAll'> = getDatabase(),
): Promise<DocumentSnapshot[]> => (references.length === 0 ? [] : reader.getAll(...references));
