import { verifyEntitlement } from '~/lib/billing/subscription';
import type { Transaction } from '~/lib/database/database';
import type { Runtime } from '~/lib/services/runtime';

import { signOutOfAccount } from './account';

/** Returns the device to a fresh install. It records no change, so the synced copy stays. */
export async function eraseDeviceData(runtime: Runtime): Promise<void> {
  // Sync stops first, because a site that arrives starts new tasks.
  await signOutOfAccount(runtime);
  await runtime.tasks.cancelAll();
  await runtime.documents.deleteAllFiles();
  await runtime.secrets.clear();
  // Last, so that after an interruption the user still sees their data and erases again.
  await runtime.database.runTransaction(clearAllTables);
  // The subscription belongs to the store account. After a failure, the next launch asks again.
  verifyEntitlement(runtime).catch(() => undefined);
}

export async function clearAllTables(transaction: Transaction): Promise<void> {
  const tables = await transaction.getAll<{ name: string }>(
    "SELECT name FROM sqlite_master WHERE type = 'table' AND name NOT GLOB 'sqlite_*'"
  );
  for (const { name } of tables) await transaction.run(`DELETE FROM "${name}"`);
}
