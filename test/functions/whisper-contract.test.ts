import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { execa } from 'execa';
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import which from 'which';
import { createCook } from '../support/backend';
import { startFunctionInstance } from '../support/function-instance';
import { findClosedPort } from '../support/mock-server';
import { stackConfig } from '../support/stack-config';

const hasPrograms = ['whisper-server', 'ffmpeg'].every((name) =>
  which.sync(name, { nothrow: true }),
);

const encodeIntegers = (...values) => Buffer.from(new Int32Array(values).buffer);

/** A header with no weights: the real server starts, and every transcript is empty. */
const EMPTY_MODEL = Buffer.concat([
  encodeIntegers(0x67676d6c, 51865, 1500, 384, 6, 4, 448, 384, 6, 4, 80, 1, 80, 201),
  Buffer.alloc(80 * 201 * 4),
  encodeIntegers(1, 1),
  Buffer.from(' '),
]);

describe.runIf(hasPrograms)('the real whisper-server', () => {
  const run = execa({ cwd: stackConfig.directory });
  let server: ReturnType<typeof execa>;
  let instance: Awaited<ReturnType<typeof startFunctionInstance>>;

  beforeAll(async () => {
    const port = await findClosedPort();
    await writeFile(path.join(stackConfig.directory, 'empty-model.bin'), EMPTY_MODEL);
    server = run({
      reject: false,
    })`whisper-server -m empty-model.bin --host 127.0.0.1 --port ${port} --convert -t 1 -ac 64 -nf`;
    await vi.waitFor(() => fetch(`http://127.0.0.1:${port}`), { timeout: 60_000 });
    instance = await startFunctionInstance({ SPEECH_URL: `http://127.0.0.1:${port}/inference` });
  });

  afterAll(() => {
    server.kill();
    instance.kill();
  });

  test.each([
    ['m4a', 'audio/mp4'],
    ['webm', 'audio/webm;codecs=opus'],
  ])('accepts %s', async (extension, mime_type) => {
    const filePath = path.join(stackConfig.directory, `tone.${extension}`);
    await run`ffmpeg -y -f lavfi -i sine=duration=2 -ar 16000 -b:a 32k ${filePath}`;
    const request = { audio: await readFile(filePath, 'base64'), mime_type, locale: 'fr' };
    expect(await instance.call('transcribe', request, (await createCook()).idToken)).toEqual({
      text: '',
    });
  });
});
