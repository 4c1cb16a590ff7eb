import { create } from 'zustand';

export const useIsSystemDialogOpen = create<boolean>(() => false);

/** Wrap each share sheet or picker in this: on iOS, an open `Sheet` would cover it. */
export const trackSystemDialog = <Result>(dialog: Promise<Result>): Promise<Result> => {
  useIsSystemDialogOpen.setState(true);
  return dialog.finally(() => useIsSystemDialogOpen.setState(false));
};
