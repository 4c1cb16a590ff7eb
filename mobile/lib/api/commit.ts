import { type Firestore, runTransaction, type Transaction } from 'firebase/firestore';
import { withTimeout } from './errors';

/**
 * Every write goes through a transaction. Offline, a plain write stays pending in memory and may
 * land long after the screen reported a failure; a transaction fails instead.
 */
export const commitWrites = <Result>(
  firestore: Firestore,
  write: (transaction: Transaction) => Result | Promise<Result>,
): Promise<Result> =>
  withTimeout(
    runTransaction(firestore, async (transaction) => write(transaction), { maxAttempts: 2 }),
  );
