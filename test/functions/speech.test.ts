import { afterAll, expect, test } from 'vitest';
import { createRecording } from '../support/audio';
import { createCook } from '../support/backend';
import { startFunctionInstance } from '../support/function-instance';
import { startMockServer } from '../support/mock-server';
import { readQuota, setQuotaCount } from '../support/quotas';

const speechServer = await startMockServer();
const instance = await startFunctionInstance({ SPEECH_URL: speechServer.url });

afterAll(() => {
  instance.kill();
  speechServer.close();
});

const transcribeAs = (cook, recording = createRecording(1)) =>
  instance.call('transcribe', recording, cook.idToken);

test('the request carries the language and a hint of dish names', async () => {
  speechServer.respond = async (body) => {
    const form = await body.formData();
    return { text: `${form.get('language')} ${form.get('prompt')}` };
  };
  expect((await transcribeAs(await createCook())).text).toMatch(/^fr .*attiéké/);
});

test('the request asks for no timestamps and states no duration', async () => {
  speechServer.respond = async (body) => {
    const form = await body.formData();
    return { text: `${form.get('no_timestamps')} ${form.get('duration')}` };
  };
  expect((await transcribeAs(await createCook())).text).toBe('true null');
});

test('silence gives an empty transcript', async () => {
  speechServer.respond = () => ({ text: ' [BLANK_AUDIO]\n' });
  expect(await transcribeAs(await createCook())).toEqual({ text: '' });
});

test('an error sent as HTTP 200 fails the call and is not counted', async () => {
  const cook = await createCook();
  speechServer.respond = () => ({ error: 'failed to read audio data' });
  await expect(transcribeAs(cook)).rejects.toThrow('unavailable');
  expect((await readQuota('transcribe', cook)).count).toBe(0);
});

test('a recording of 70 seconds is refused', async () => {
  await expect(transcribeAs(await createCook(), createRecording(70))).rejects.toThrow(
    'invalid-argument',
  );
});

test('bytes that are not audio are refused', async () => {
  await expect(
    transcribeAs(await createCook(), { ...createRecording(1), audio: btoa('plain text') }),
  ).rejects.toThrow('invalid-argument');
});

test('the 101st recording of a day is refused', async () => {
  const cook = await createCook();
  await setQuotaCount('transcribe', cook, 100);
  await expect(transcribeAs(cook)).rejects.toThrow('resource-exhausted');
});
