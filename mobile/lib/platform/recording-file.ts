import { File } from 'expo-file-system';

export interface EncodedRecording {
  audio: string;
  mime_type: string;
}

/** Reads a finished recording as base64 and deletes it from the device. */
export const readAndDeleteRecording = async (uri: string): Promise<EncodedRecording> => {
  const file = new File(uri);
  const audio = await file.base64();
  file.delete();
  return { audio, mime_type: 'audio/mp4' };
};
