import { MAX_RECORDING_SECONDS } from '@calebasse/core';
import {
  type AudioRecorder,
  getRecordingPermissionsAsync,
  RecordingPresets,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
  useAudioRecorder,
} from 'expo-audio';
import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { getErrorCode } from '../../api/errors';
import { type ErrorMessageKeys, getErrorMessage } from '../../i18n/error-message';
import { useI18n } from '../../i18n/use-i18n';
import { assertHasNetwork } from '../../platform/network';
import { type EncodedRecording, readAndDeleteRecording } from '../../platform/recording-file';
import { showToast } from '../../toast';
import { useAccount } from '../use-account';
import { useFailureMessage } from './use-failure-message';

const SPEECH_BIT_RATE = 32_000;
const TRANSCRIPTION_TIMEOUT_MS = 60_000;

/** Mono speech: a quarter of the preset's data, which the cook pays for. */
const RECORDING_OPTIONS = {
  ...RecordingPresets.HIGH_QUALITY,
  sampleRate: 16_000,
  numberOfChannels: 1,
  bitRate: SPEECH_BIT_RATE,
  isMeteringEnabled: true,
  web: { mimeType: 'audio/webm', bitsPerSecond: SPEECH_BIT_RATE },
};

const VOICE_ERROR_KEYS: ErrorMessageKeys = {
  'functions/failed-precondition': 'voice.unavailable',
  'functions/resource-exhausted': 'voice.limitReached',
  default: 'voice.notHeard',
};

export interface VoiceInput {
  status: 'idle' | 'starting' | 'recording' | 'transcribing' | 'denied';
  recorder: AudioRecorder;
  /** A recording that was not transcribed. It is kept until it is sent again or replaced. */
  failure: { message: string; retry: () => void; discard: () => void } | null;
  startRecording: () => void;
  finishRecording: () => void;
  cancelRecording: () => void;
  dismissDenial: () => void;
}

/** On Android, asking for a permission that is already granted can hang. */
const obtainPermission = async (): Promise<boolean> =>
  (await getRecordingPermissionsAsync()).granted ||
  (await requestRecordingPermissionsAsync()).granted;

export const useVoiceInput = (onTranscript: (text: string) => void): VoiceInput => {
  const { t, locale } = useI18n();
  const { api } = useAccount();
  const recorder = useAudioRecorder(RECORDING_OPTIONS);
  const isFocused = useIsFocused();
  const [status, setStatus] = useState<VoiceInput['status']>('idle');
  const [failure, setFailure] = useState<{ recording: EncodedRecording; error: unknown } | null>(
    null,
  );
  const failureMessage = useFailureMessage(failure?.error, VOICE_ERROR_KEYS);

  const handleFailure = (error: unknown): void => {
    setStatus('idle');
    showToast(getErrorMessage(error, VOICE_ERROR_KEYS));
  };

  const startRecorder = async (): Promise<void> => {
    setStatus('starting');
    await assertHasNetwork();
    if (!(await obtainPermission())) return setStatus('denied');
    await setAudioModeAsync({ allowsRecording: true, playsInSilentMode: true });
    await recorder.prepareToRecordAsync();
    recorder.record();
    setFailure(null);
    setStatus('recording');
  };

  const stopRecorder = async (): Promise<EncodedRecording> => {
    await recorder.stop();
    await setAudioModeAsync({ allowsRecording: false, playsInSilentMode: true });
    if (!recorder.uri) throw new Error('The recorder stopped without a uri');
    return readAndDeleteRecording(recorder.uri);
  };

  const transcribeRecording = async (recording: EncodedRecording): Promise<void> => {
    setStatus('transcribing');
    setFailure(null);
    try {
      const { text } = await api.call(
        'transcribe',
        { ...recording, locale },
        TRANSCRIPTION_TIMEOUT_MS,
      );
      if (text) onTranscript(text);
      else showToast(t('voice.notHeard'));
    } catch (error) {
      // Sending it again cannot help when voice is off or its limit is reached.
      if (getErrorCode(error) in VOICE_ERROR_KEYS) return handleFailure(error);
      setFailure({ recording, error });
    }
    setStatus('idle');
  };

  const finishRecording = (): void => {
    setStatus('transcribing');
    stopRecorder().then(transcribeRecording, handleFailure);
  };
  const cancelRecording = (): void => {
    setStatus('idle');
    stopRecorder().catch((error) => console.warn('Could not stop the cancelled recording', error));
  };

  const endUnattendedRecording = useEffectEvent(() =>
    isFocused ? finishRecording() : cancelRecording(),
  );
  useEffect(() => {
    if (status !== 'recording') return;
    const timer = setTimeout(endUnattendedRecording, isFocused ? MAX_RECORDING_SECONDS * 1000 : 0);
    return () => clearTimeout(timer);
  }, [status, isFocused]);

  return {
    status,
    recorder,
    failure: failure && {
      message: failureMessage ?? '',
      retry: () => void transcribeRecording(failure.recording),
      discard: () => setFailure(null),
    },
    startRecording: () => void startRecorder().catch(handleFailure),
    finishRecording,
    cancelRecording,
    dismissDenial: () => setStatus('idle'),
  };
};
