import { screen } from 'expo-router/testing-library';
import { pressButton } from '../../../test/native/press';
import { renderScreen } from '../../../test/native/render-screen';
import { AssistantView } from '../assistant/AssistantView';

// Replaces the default mock, which denies the microphone permission.
jest.mock('expo-audio', () => ({
  RecordingPresets: {},
  getRecordingPermissionsAsync: async () => ({ granted: true }),
  setAudioModeAsync: async () => {},
  useAudioRecorder: () => ({
    uri: 'file:///recording.m4a',
    prepareToRecordAsync: async () => {},
    record: () => {},
    stop: async () => {},
  }),
  useAudioRecorderState: () => ({ durationMillis: 0 }),
}));
jest.mock('expo-file-system', () => ({
  File: class {
    base64 = async () => 'YXVkaW8=';
    delete = () => {};
  },
}));

const recordMessage = async () => {
  await pressButton(/^Micro/);
  await pressButton('Terminer l’enregistrement');
};

test('stopping a recording sends it for transcription', async () => {
  const api = await renderScreen(<AssistantView />);
  await recordMessage();
  const expectedRequest = { audio: 'YXVkaW8=', mime_type: 'audio/mp4', locale: 'fr' };
  expect(api.call).toHaveBeenCalledWith('transcribe', expectedRequest, expect.any(Number));
});

test('the transcript appears in the message box', async () => {
  const call = async (name) =>
    name === 'transcribe' ? { text: 'un repas léger' } : new Promise(() => {});
  await renderScreen(<AssistantView />, { call });
  await recordMessage();
  expect(await screen.findByLabelText('Demandez à Tantie…')).toHaveDisplayValue('un repas léger');
});
