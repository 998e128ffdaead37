import { z } from 'zod/v3';

import { AppError } from '~/contracts/errors';
import { assertAllowed } from '~/lib/billing/assertAllowed';
import type { SqlReader } from '~/lib/database/database';
import { readSetting, writeSetting, type Setting } from '~/lib/database/settingsStore';
import type { Runtime } from '~/lib/services/runtime';
import { createFieldChanges, LOGO_DOCUMENT_ID, REPORT_DOCUMENT_ID } from '~/lib/sync/changes';
import { recordChanges } from '~/lib/sync/pendingChangeStore';

/** In characters of the data URI. It leaves room under Firestore's 1 MiB document limit. */
export const MAX_LOGO_LENGTH = 700_000;

export const logoSchema = z
  .string()
  .max(MAX_LOGO_LENGTH)
  .regex(/^data:image\/(?:png|jpeg);base64,[A-Za-z0-9+/]+=*$/);

export interface ReportSettings {
  /** Null until the user chooses. It may name a section that only a newer app version knows. */
  sections: string[] | null;
  /** A PNG or JPEG data URI. It is in SQLite so that it commits together with its pending change. */
  logo: string | null;
}

export const SECTIONS_SETTING: Setting<string[] | null> = {
  key: 'reportSections',
  defaultValue: null,
};
export const LOGO_SETTING: Setting<string | null> = { key: 'reportLogo', defaultValue: null };

export async function readReportSettings(reader: SqlReader): Promise<ReportSettings> {
  return {
    sections: await readSetting(reader, SECTIONS_SETTING),
    logo: await readSetting(reader, LOGO_SETTING),
  };
}

export function setReportSections(
  runtime: Pick<Runtime, 'database'>,
  sections: string[]
): Promise<void> {
  return runtime.database.runTransaction(async (transaction) => {
    await writeSetting(transaction, SECTIONS_SETTING, sections);
    await recordChanges(transaction, createFieldChanges(REPORT_DOCUMENT_ID, { sections }));
  });
}

/** Null removes the logo, which every tier may do. Throws `LimitError`. */
export function setReportLogo(
  runtime: Pick<Runtime, 'database'>,
  logo: string | null
): Promise<void> {
  return runtime.database.runTransaction(async (transaction) => {
    if (logo !== null) await assertAllowed(transaction, { type: 'useLogo' });
    if (!logoSchema.nullable().safeParse(logo).success) {
      const message = `logo must be a PNG or JPEG data URI of at most ${MAX_LOGO_LENGTH} characters.`;
      throw new AppError('invalidInput', message);
    }
    await writeSetting(transaction, LOGO_SETTING, logo);
    await recordChanges(transaction, createFieldChanges(LOGO_DOCUMENT_ID, { logo }));
  });
}
