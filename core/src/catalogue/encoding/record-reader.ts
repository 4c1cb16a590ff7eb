import { z } from 'zod/v3';
import type { Schema } from '../../schemas/validation';

type Guard = (value: unknown) => boolean;

const isRecord = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null;

/** Tests that a value already has the type that `schema` outputs. Lengths and ranges are not tested. */
const createGuard = (schema: z.ZodTypeAny): Guard => {
  if (schema instanceof z.ZodString) return (value) => typeof value === 'string';
  if (schema instanceof z.ZodNumber) return (value) => typeof value === 'number';
  if (schema instanceof z.ZodBoolean) return (value) => typeof value === 'boolean';
  if (schema instanceof z.ZodDefault) return createGuard(schema.removeDefault());
  if (schema instanceof z.ZodCatch) return createGuard(schema.removeCatch());
  if (schema instanceof z.ZodEnum) {
    const options = new Set<unknown>(schema.options);
    return (value) => options.has(value);
  }
  if (schema instanceof z.ZodOptional || schema instanceof z.ZodNullable) {
    const emptyValue = schema instanceof z.ZodNullable ? null : undefined;
    const guard = createGuard(schema.unwrap());
    return (value) => value === emptyValue || guard(value);
  }
  if (schema instanceof z.ZodArray) {
    const guard = createGuard(schema.element);
    return (value) => Array.isArray(value) && value.every(guard);
  }
  if (schema instanceof z.ZodRecord) {
    const keyGuard = createGuard(schema.keySchema);
    const valueGuard = createGuard(schema.valueSchema);
    return (value) =>
      isRecord(value) &&
      Object.keys(value).every(keyGuard) &&
      Object.values(value).every(valueGuard);
  }
  if (schema instanceof z.ZodObject) {
    const fields = Object.entries<z.ZodTypeAny>(schema.shape).map(([key, fieldSchema]) => ({
      key,
      guard: createGuard(fieldSchema),
    }));
    return (value) => {
      if (!isRecord(value)) return false;
      for (let index = 0, field = fields[0]; field; field = fields[++index]) {
        if (!field.guard(value[field.key])) return false;
      }
      return true;
    };
  }
  return () => false;
};

/**
 * Returns a function that keeps the readable records of a list. The server parsed each one before it
 * wrote it, and zod is slow without a JIT, so zod sees only those whose types differ from `schema`.
 */
export const createRecordReader = <Value extends object>(
  schema: Schema<Value>,
): ((records: unknown[]) => Value[]) => {
  const guard = createGuard(schema);
  return (records) =>
    records.flatMap((record) =>
      guard(record) ? (record as Value) : (schema.safeParse(record).data ?? []),
    );
};
