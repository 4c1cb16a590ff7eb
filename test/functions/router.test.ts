import { expect, test } from 'vitest';
import { callFunction, createCook, FUNCTIONS_URL, postCallable } from '../support/backend';

test('a callable answers under api/ by its own name', async () => {
  const { idToken } = await createCook();
  const session = await postCallable(`${FUNCTIONS_URL}/api/getSession`, {}, idToken);
  expect(session.status).toBe('active');
});

test('an unknown name is not found', () =>
  expect(callFunction('constructor', {})).rejects.toThrow('not-found'));

test('a standalone callable is not served under api/, which lacks its secrets and limits', () =>
  expect(postCallable(`${FUNCTIONS_URL}/api/sendMagicLink`, {})).rejects.toThrow('not-found'));
