// Schemas use zod's `v3` entry point throughout. Metro does not tree-shake, and the v4 entry
// points, `zod/mini` included, add about 90 kB gzipped to the app.
import type { z } from 'zod/v3';

/** A schema that parses unknown data into `Value`. */
export type Schema<Value = unknown> = z.ZodType<Value, z.ZodTypeDef, unknown>;

const MAX_DESCRIBED_ISSUE_COUNT = 5;
const MAX_ISSUES_TEXT_LENGTH = 300;

export const describeIssues = ({ issues }: z.ZodError): string =>
  issues
    .slice(0, MAX_DESCRIBED_ISSUE_COUNT)
    .map(
      ({ path, message }) =>
        `${path.join('.') || 'value'}: ${message.slice(0, MAX_ISSUES_TEXT_LENGTH)}`,
    )
    .join('; ');
