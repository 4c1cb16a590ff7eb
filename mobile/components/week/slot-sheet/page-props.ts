import type { Slot, WeekCommand } from '@calebasse/core';

export interface SlotPageProps {
  slot: Slot;
  /** Applies a command. With a `message`, the sheet then closes and offers to undo it. */
  runCommand: (command: WeekCommand, message?: string) => void;
  onClose: () => void;
}
