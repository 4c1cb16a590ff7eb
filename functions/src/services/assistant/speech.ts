import {
  type CallableRequest,
  type Locale,
  MAX_MESSAGE_LENGTH,
  MAX_RECORDING_SECONDS,
} from '@calebasse/core';
import { HttpsError } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';
import { z } from 'zod/v3';
import { getOptionalSetting, speechKeySecret } from '../../settings';
import { getNextMidnight, runWithinQuotas } from '../quotas';

const DAILY_RECORDING_LIMIT = 100;
const SPEECH_TIMEOUT_MS = 30_000;
/** A recorder stops slightly after its deadline. */
const DURATION_TOLERANCE_SECONDS = 2;

/** Whisper spells a rare word better when its prompt holds it. The prompt is limited to 224 tokens. */
const DISH_NAME_HINT =
  'Thiéboudienne, yassa, mafé, thiakry, attiéké, alloco, garba, kedjenou, foutou, ndolé, eru, tô, fonio, ' +
  'soumbala, gombo, tajine, harira, msemen, jollof, egusi, suya, waakye, injera, ugali, bissap.';

/** whisper-server reports a failure as HTTP 200 with `error` in place of `text`. */
const transcriptSchema = z.object({ text: z.string() });

const assertValidRecording = async (audio: Uint8Array): Promise<void> => {
  // Imported on demand: every function shares this bundle, and only one reads audio.
  const { parseBuffer } = await import('music-metadata');
  const metadata = await parseBuffer(audio).catch(() => null);
  if (!metadata?.format.container)
    throw new HttpsError('invalid-argument', 'audio is not a recording');
  // A browser's WebM states no duration; the size limit and the timeout bound that case.
  const seconds = Math.round(metadata.format.duration ?? 0);
  if (seconds > MAX_RECORDING_SECONDS + DURATION_TOLERANCE_SECONDS) {
    throw new HttpsError(
      'invalid-argument',
      `audio lasts ${seconds} s; the limit is ${MAX_RECORDING_SECONDS} s`,
    );
  }
};

const requestTranscript = async (url: string, recording: Blob, locale: Locale): Promise<string> => {
  const body = new FormData();
  body.set('file', recording, 'recording');
  body.set('language', locale);
  body.set('prompt', DISH_NAME_HINT);
  // With timestamps, some versions of whisper.cpp break lines in the middle of a word.
  body.set('no_timestamps', 'true');
  body.set('response_format', 'json');
  try {
    const headers = { Authorization: `Bearer ${speechKeySecret.value()}` };
    const response = await fetch(url, {
      method: 'POST',
      headers,
      body,
      signal: AbortSignal.timeout(SPEECH_TIMEOUT_MS),
    });
    const { text } = transcriptSchema.parse(await response.json());
    // Whisper writes what is not speech in brackets: "[BLANK_AUDIO]".
    return text
      .replace(/\[[^\]]*\]/g, '')
      .replace(/\s+/g, ' ')
      .trim()
      .slice(0, MAX_MESSAGE_LENGTH);
  } catch (error) {
    logger.warn('The request to SPEECH_URL failed', String(error));
    throw new HttpsError('unavailable', 'The speech server returned no transcript');
  }
};

/** The audio is held in memory for this request only. */
export const transcribeRecording = async (
  userId: string,
  { audio, mime_type, locale }: CallableRequest<'transcribe'>,
): Promise<string> => {
  const bytes = Buffer.from(audio, 'base64');
  await assertValidRecording(bytes);
  const url = getOptionalSetting('SPEECH_URL');
  if (!url) throw new HttpsError('failed-precondition', 'Setting SPEECH_URL is not set');

  const quota = {
    name: 'transcribe',
    subject: userId,
    limit: DAILY_RECORDING_LIMIT,
    windowEndMs: getNextMidnight(),
  };
  const text = await runWithinQuotas([quota], () =>
    requestTranscript(url, new Blob([bytes], { type: mime_type }), locale),
  );
  if (text === null)
    throw new HttpsError(
      'resource-exhausted',
      `The limit of ${DAILY_RECORDING_LIMIT} recordings a day is reached`,
    );
  return text;
};
