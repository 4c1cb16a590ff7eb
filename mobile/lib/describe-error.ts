import { getErrorCode } from './api/errors';

const MAX_FRAME_COUNT = 20;
/** Hermes and V8 write `at name (file:1:2)`; Safari and Firefox write `name@file:1:2`. */
const FRAME_PATTERN = /^(\s+at .+|\S*@\S+):\d+:\d+\)?$/gm;

/** The error's type, code and stack frames. Its message is left out: it can quote a user's data. */
export const describeError = (error: unknown): string => {
  if (!(error instanceof Error)) return `Thrown value of type ${typeof error}`;
  const frames = error.stack?.replace(error.message, '').match(FRAME_PATTERN) ?? [];
  const heading = `${error.name}, code ${getErrorCode(error)}`;
  return [heading, ...frames.slice(0, MAX_FRAME_COUNT)].join('\n');
};
