/** Short enough that a slice and the task that ends it stay under 50 ms. */
const SLICE_MS = 16;

/**
 * Returns a function to await between the tasks of a long job. It yields to rendering only once
 * a slice is used up, because a timer on the phone waits for the next frame.
 */
export const createTimeSlicer = (): (() => Promise<void>) => {
  let sliceEndMs = 0;
  return async () => {
    if (performance.now() < sliceEndMs) return;
    await new Promise((resolve) => setTimeout(resolve));
    sliceEndMs = performance.now() + SLICE_MS;
  };
};
