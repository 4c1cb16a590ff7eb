import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import {
  FUNCTIONS_REGION,
  getCallablePath,
  getPlanId,
  getWeekStart,
  type StoredSlot,
} from '@calebasse/core';
import { createAccount, SAMPLE_PASSWORD } from '../../dev/sample-accounts';
import { getServiceUrl } from '../../dev/stack/config';
import { getCollection } from '../../functions/src/storage/firebase';
import { stackConfig } from './stack-config';

export const WEEK_START = getWeekStart(new Date().toISOString().slice(0, 10));

export class CallableError extends Error {
  constructor(
    readonly code: string,
    message: string,
  ) {
    super(`${code}: ${message}`);
  }
}

/** Calls a function over HTTP, as the client SDK does. */
export const postCallable = async (url: string, data: unknown, idToken?: string) => {
  const response = await fetch(url, {
    method: 'POST',
    headers: {
      'Content-Type': 'application/json',
      ...(idToken && { Authorization: `Bearer ${idToken}` }),
    },
    body: JSON.stringify({ data }),
  });
  const { result, error } = await response.json();
  if (error)
    throw new CallableError(error.status.toLowerCase().replaceAll('_', '-'), error.message);
  if (!response.ok) throw new Error(`${url} answered HTTP ${response.status}`);
  return result;
};

export const FUNCTIONS_URL = `${getServiceUrl(stackConfig, 'functions')}/${stackConfig.projectId}/${FUNCTIONS_REGION}`;

export const callFunction = (name: string, data: unknown, idToken?: string) =>
  postCallable(`${FUNCTIONS_URL}/${getCallablePath(name)}`, data, idToken);

const requestIdToken = async (method: string, body: object): Promise<string> => {
  const url = `${getServiceUrl(stackConfig, 'auth')}/identitytoolkit.googleapis.com/v1/accounts:${method}?key=demo`;
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ ...body, returnSecureToken: true }),
  });
  const { idToken, error } = await response.json();
  if (error) throw new Error(error.message);
  return idToken;
};

export const signInWithPassword = (email: string, password = SAMPLE_PASSWORD) =>
  requestIdToken('signInWithPassword', { email, password });

export const signInWithCustomToken = (token: string) =>
  requestIdToken('signInWithCustomToken', { token });

/** Sessions are revoked to the second, so a revocation spares one that began in the same second. */
export const waitUntilNextSecond = () => sleep(1001 - (Date.now() % 1000));

export const createEmail = () => `cook-${randomUUID().slice(0, 8)}@calebasse.test`;

export const createCook = async (profileFields: object = {}) => {
  const email = createEmail();
  const userId = await createAccount(email, { locale: 'en', ...profileFields });
  const idToken = await signInWithPassword(email);
  const call = (name: string, data: unknown = {}) => callFunction(name, data, idToken);
  return { email, userId, idToken, call, planId: getPlanId(userId, WEEK_START) };
};

export type Cook = Awaited<ReturnType<typeof createCook>>;

/** A cook whose week is generated and whose list is built. */
export const createCookWithWeek = async (profileFields: object = {}) => {
  const cook = await createCook(profileFields);
  await cook.call('generateMenu', { week_start: WEEK_START });
  await cook.call('rebuildList', { plan_id: cook.planId });
  return cook;
};

export const readCollection = async (path: string) => {
  const { docs } = await getCollection(path).get();
  return Object.fromEntries(docs.map((snapshot) => [snapshot.id, snapshot.data()]));
};

export const readSlots = ({ planId }: { planId: string }) =>
  readCollection(`plans/${planId}/slots`) as Promise<Record<string, StoredSlot>>;

export const readItems = ({ planId }: { planId: string }) =>
  readCollection(`plans/${planId}/items`);

export const readRecipeIds = async (cook: { planId: string }) =>
  Object.values(await readSlots(cook)).flatMap(({ recipe_id }) => recipe_id ?? []);

/** Applies a command, with its notices accepted. */
export const changeWeek = (cook: Cook, command: object) =>
  cook.call('changeWeek', { plan_id: cook.planId, command, is_confirmed: true });

export const planRecipe = (cook: Cook, recipe_id: string, day: number, meal: string) =>
  changeWeek(cook, {
    type: 'set_slot',
    position: { day, meal },
    choice: { kind: 'dish', recipe_id },
  });
