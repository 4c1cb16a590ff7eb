const SAMPLE_RATE = 8000;

/** A silent 8-bit mono WAV file, as `transcribe` takes it. */
export const createRecording = (seconds: number) => {
  const samples = Buffer.alloc(seconds * SAMPLE_RATE, 128);
  const header = Buffer.from('RIFF____WAVEfmt ____________________data____');
  header.writeUInt32LE(36 + samples.length, 4);
  header.writeUInt32LE(16, 16);
  header.writeUInt16LE(1, 20);
  header.writeUInt16LE(1, 22);
  header.writeUInt32LE(SAMPLE_RATE, 24);
  header.writeUInt32LE(SAMPLE_RATE, 28);
  header.writeUInt16LE(1, 32);
  header.writeUInt16LE(8, 34);
  header.writeUInt32LE(samples.length, 40);
  return {
    audio: Buffer.concat([header, samples]).toString('base64'),
    mime_type: 'audio/wav',
    locale: 'fr',
  };
};
