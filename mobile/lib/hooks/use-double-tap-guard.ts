import { useRef } from 'react';

const DOUBLE_TAP_MS = 600;

interface DoubleTapGuard {
  recordTap: () => void;
  /** Wraps the handler of a control that appears under the finger after a recorded tap. */
  ignoreDoubleTap: (action: () => void) => () => void;
}

export const useDoubleTapGuard = (): DoubleTapGuard => {
  const tappedAtMs = useRef(0);
  return {
    recordTap: () => {
      tappedAtMs.current = Date.now();
    },
    ignoreDoubleTap: (action) => () => {
      if (Math.abs(Date.now() - tappedAtMs.current) > DOUBLE_TAP_MS) action();
    },
  };
};
