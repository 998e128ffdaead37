import type { SqlReader, Transaction } from './database';

/** One JSON value in the `settings` table. The feature that owns the value defines it. */
export interface Setting<Value> {
  key: string;
  defaultValue: Value;
}

export async function readSetting<Value>(
  reader: SqlReader,
  { key, defaultValue }: Setting<Value>
): Promise<Value> {
  const row = await reader.getFirst<{ valueJson: string }>(
    'SELECT value_json AS valueJson FROM settings WHERE key = ?',
    [key]
  );
  return row ? (JSON.parse(row.valueJson) as Value) : defaultValue;
}

export async function writeSetting<Value>(
  transaction: Transaction,
  { key }: Setting<Value>,
  value: Value
): Promise<void> {
  await transaction.run(
    `INSERT INTO settings (key, value_json) VALUES (?, ?)
     ON CONFLICT (key) DO UPDATE SET value_json = excluded.value_json
     WHERE value_json <> excluded.value_json`,
    [key, JSON.stringify(value)]
  );
}
