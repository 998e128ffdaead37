import type { SqlReader, Transaction } from '~/lib/database/database';
import { readSetting, writeSetting, type Setting } from '~/lib/database/settingsStore';

/**
 * The store's last answer. Only a later answer changes `isPro`: the device clock passing
 * `expiresAtMs` does not, because the subscription may have renewed while the device was offline.
 */
export interface Entitlement {
  isPro: boolean;
  productId: string | null;
  expiresAtMs: number | null;
  lastVerifiedAtMs: number | null;
}

const ENTITLEMENT_SETTING: Setting<Entitlement> = {
  key: 'entitlement',
  defaultValue: { isPro: false, productId: null, expiresAtMs: null, lastVerifiedAtMs: null },
};

export function readEntitlement(reader: SqlReader): Promise<Entitlement> {
  return readSetting(reader, ENTITLEMENT_SETTING);
}

export function writeEntitlement(
  transaction: Transaction,
  entitlement: Entitlement
): Promise<void> {
  return writeSetting(transaction, ENTITLEMENT_SETTING, entitlement);
}
