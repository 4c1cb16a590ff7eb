import type { detectEmergency } from '@calebasse/core/assistant/emergency';

/** The model is a download of its own. If it fails, the server still checks each message. */
export const loadEmergencyDetector = (): Promise<typeof detectEmergency | null> =>
  import('@calebasse/core/assistant/emergency').then(
    (module) => module.detectEmergency,
    () => null,
  );
