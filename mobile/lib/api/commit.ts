import { type Firestore, runTransaction, type Transaction } from 'firebase/firestore';
import { withTimeout } from './errors';

/**
 * Every write goes through a transaction. Offline, a plain write stays pending in memory and may
 * land long after the screen reported a failure; a transaction fails instead.
 *
 * Callers do the retrying. Before a second attempt, the SDK asserts that the error's code is one of
 * Firestore's; a token that cannot be refreshed fails that assertion (3c6b) and stops the client.
 */
export const commitWrites = <Result>(
  firestore: Firestore,
  write: (transaction: Transaction) => Result | Promise<Result>,
): Promise<Result> =>
  withTimeout(
    runTransaction(firestore, async (transaction) => write(transaction), { maxAttempts: 1 }),
  );
