import { AppError } from '~/contracts/errors';
import type { SqlReader, Transaction } from '~/lib/database/database';
import { readSetting, writeSetting, type Setting } from '~/lib/database/settingsStore';

/** They stay on the device: otherwise one device would switch off the others. */
interface SyncSettings {
  isEnabled: boolean;
  /** The account that the stored server documents belong to. It outlasts a sign-out. */
  accountUid: string | null;
}

const SYNC_SETTING: Setting<SyncSettings> = {
  key: 'sync',
  defaultValue: { isEnabled: false, accountUid: null },
};

export function readSyncSettings(reader: SqlReader): Promise<SyncSettings> {
  return readSetting(reader, SYNC_SETTING);
}

export function writeSyncSettings(transaction: Transaction, settings: SyncSettings): Promise<void> {
  return writeSetting(transaction, SYNC_SETTING, settings);
}

/** Opens every sync transaction, so that a late response cannot mix two accounts' data. */
export async function assertSyncingAs(reader: SqlReader, uid: string): Promise<void> {
  const { isEnabled, accountUid } = await readSyncSettings(reader);
  if (!isEnabled || accountUid !== uid) {
    throw new AppError('cancelled', 'Sync was switched off or moved to another account.');
  }
}
