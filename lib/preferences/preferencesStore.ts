import type { Language } from '~/contracts/language';
import type { SqlReader } from '~/lib/database/database';
import { readSetting, writeSetting, type Setting } from '~/lib/database/settingsStore';
import type { Runtime } from '~/lib/services/runtime';
import { createFieldChanges, PREFERENCES_DOCUMENT_ID } from '~/lib/sync/changes';
import { recordChanges } from '~/lib/sync/pendingChangeStore';

interface Preferences {
  /** Null until the user chooses one. It syncs. */
  language: Language | null;
  /** It stays on the device. */
  hasCompletedOnboarding: boolean;
}

export const LANGUAGE_SETTING: Setting<Language | null> = { key: 'language', defaultValue: null };
const ONBOARDING_SETTING: Setting<boolean> = { key: 'hasCompletedOnboarding', defaultValue: false };

export async function readPreferences(reader: SqlReader): Promise<Preferences> {
  return {
    language: await readSetting(reader, LANGUAGE_SETTING),
    hasCompletedOnboarding: await readSetting(reader, ONBOARDING_SETTING),
  };
}

export function setLanguage(runtime: Pick<Runtime, 'database'>, language: Language): Promise<void> {
  return runtime.database.runTransaction(async (transaction) => {
    await writeSetting(transaction, LANGUAGE_SETTING, language);
    await recordChanges(transaction, createFieldChanges(PREFERENCES_DOCUMENT_ID, { language }));
  });
}

export function completeOnboarding(runtime: Pick<Runtime, 'database'>): Promise<void> {
  return runtime.database.runTransaction((transaction) =>
    writeSetting(transaction, ONBOARDING_SETTING, true)
  );
}
