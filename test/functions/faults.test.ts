import { once } from 'node:events';
import { createServer } from 'node:net';
import { expect, onTestFinished, test } from 'vitest';
import { getCollection } from '../../functions/src/storage/firebase';
import { createRecording } from '../support/audio';
import {
  createCook,
  createCookWithWeek,
  createEmail,
  readItems,
  readRecipeIds,
  WEEK_START,
} from '../support/backend';
import { startFunctionInstance } from '../support/function-instance';
import { findMentions } from '../support/mentions';
import { findClosedPort, neverRespond, startMockServer } from '../support/mock-server';

const startInstance = async (settings) => {
  const instance = await startFunctionInstance(settings);
  onTestFinished(instance.kill);
  return instance;
};

const callAndCrash = async (name, cook, writeNumber) => {
  const instance = await startInstance({ CRASH_AT_WRITE: String(writeNumber) });
  await expect(
    instance.call(name, { week_start: WEEK_START, plan_id: cook.planId }, cook.idToken),
  ).rejects.toThrow('fetch failed');
};

test('a crash during a generation leaves no partial week', async () => {
  const cook = await createCook();
  await callAndCrash('generateMenu', cook, 12);
  expect(await readRecipeIds(cook)).toEqual([]);
});

test('a crash during a rebuild leaves no partial list, and the list stays stale', async () => {
  const cook = await createCook();
  await cook.call('generateMenu', { week_start: WEEK_START });
  await callAndCrash('rebuildList', cook, 30);
  expect(await readItems(cook)).toEqual({});
  expect((await getCollection('plans').doc(cook.planId).get()).get('list_signature')).toBe('');
});

test('a deletion that crashed is completed by a second call', async () => {
  const cook = await createCookWithWeek();
  await callAndCrash('deleteAccount', cook, 40);
  await cook.call('deleteAccount');
  expect(await findMentions([cook.userId])).toEqual([`tombstones/${cook.userId}`]);
});

const requestLink = async (smtpPort) =>
  (await startInstance({ SMTP_URL: `smtp://127.0.0.1:${smtpPort}` })).call('sendMagicLink', {
    email: createEmail(),
    locale: 'en',
  });

test('a mail server that is down gives "unavailable"', async () => {
  await expect(requestLink(await findClosedPort())).rejects.toThrow('unavailable');
});

test('a mail server that hangs gives "unavailable"', async () => {
  const silentServer = createServer((socket) => socket.on('error', () => {})).listen(
    0,
    '127.0.0.1',
  );
  await once(silentServer, 'listening');
  onTestFinished(() => void silentServer.close());
  await expect(requestLink(silentServer.address().port)).rejects.toThrow('unavailable');
});

const requestTranscript = async (speechUrl) =>
  (await startInstance({ SPEECH_URL: speechUrl })).call(
    'transcribe',
    createRecording(1),
    (await createCook()).idToken,
  );

test('a speech server that is down gives "unavailable"', async () => {
  await expect(requestTranscript(`http://127.0.0.1:${await findClosedPort()}`)).rejects.toThrow(
    'unavailable',
  );
});

test('a speech server that hangs gives "unavailable"', async () => {
  const speechServer = Object.assign(await startMockServer(), { respond: neverRespond });
  onTestFinished(speechServer.close);
  await expect(requestTranscript(speechServer.url)).rejects.toThrow('unavailable');
});

test('a model server that is down gives the built-in answer', async () => {
  const instance = await startInstance({ MODEL_URL: `http://127.0.0.1:${await findClosedPort()}` });
  const reply = await instance.call(
    'assistantReply',
    { text: 'Light meal', locale: 'en' },
    (await createCook()).idToken,
  );
  expect(reply.recipe_ids).toHaveLength(3);
});
