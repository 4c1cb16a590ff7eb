import type { Firestore } from 'firebase/firestore';
import type { Functions } from 'firebase/functions';

export interface ApiContext {
  firestore: Firestore;
  functions: Functions;
  userId: string;
}

export type Unsubscribe = () => void;

export interface Observer<Value> {
  next: (value: Value) => void;
  error: (error: unknown) => void;
}

/** The documents written since a cursor, by id, and the cursor to resume from. */
export interface Changes<Document> {
  documents: Record<string, Document>;
  /** The greatest `synced_at` seen, in milliseconds; 0 before the first. */
  cursor: number;
}
