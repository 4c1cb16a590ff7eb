import { detectEmergency } from '@calebasse/core/assistant/emergency';

/** The model is in the app's bundle, and is unpacked at the first message. */
export const loadEmergencyDetector = async (): Promise<typeof detectEmergency | null> =>
  detectEmergency;
