import type { ReactElement, ReactNode } from 'react';
import { Modal } from 'react-native';

export interface OverlayProps {
  label: string;
  /** Called for Android's back button, the Escape key and VoiceOver's escape gesture. */
  onClose: () => void;
  children: ReactNode;
}

/** Covers the window, above any earlier overlay, and hides what it covers from screen readers. */
export const Overlay = ({ label, onClose, children }: OverlayProps): ReactElement => (
  <Modal
    transparent
    statusBarTranslucent
    navigationBarTranslucent
    animationType="fade"
    aria-label={label}
    onRequestClose={onClose}
  >
    {children}
  </Modal>
);
