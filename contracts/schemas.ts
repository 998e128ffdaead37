import { z } from 'zod/v3';

/** A schema that parses any value into an `Output`. */
export type Schema<Output> = z.ZodType<Output, z.ZodTypeDef, unknown>;

export const integerSchema = z.number().int().safe();

/** Requires every key of `keySchema`, which `z.record` does not. */
export function createRecordSchema<Key extends string, Value>(
  keySchema: z.ZodEnum<[Key, ...Key[]]>,
  valueSchema: Schema<Value>
) {
  const shape = Object.fromEntries(keySchema.options.map((key) => [key, valueSchema]));
  return z.object(shape) as Schema<unknown> as Schema<Record<Key, Value>>;
}
