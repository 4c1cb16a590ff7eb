import { fromByteArray } from 'base64-js';
import type { EncodedRecording } from './recording-file';

export const readAndDeleteRecording = async (uri: string): Promise<EncodedRecording> => {
  const blob = await (await fetch(uri)).blob();
  URL.revokeObjectURL(uri);
  return { audio: fromByteArray(new Uint8Array(await blob.arrayBuffer())), mime_type: blob.type };
};
