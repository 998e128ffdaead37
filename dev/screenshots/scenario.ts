import type { i18n } from 'i18next';
import type { Page } from 'playwright-core';

import type { ErrorCode } from '~/contracts/errors';
import type { Language } from '~/contracts/language';
import type { SeedOptions } from '~/dev/services/seedDevice';

export interface StepContext<Seeded> {
  page: Page;
  /** Translates into the current variant's language, so that steps can find controls by name. */
  t: i18n['t'];
  language: Language;
  seeded: Seeded;
}

/**
 * One screen in one state. `seed` runs in Node; the browser then resumes that device with its
 * database, secrets, user, tier, purchase outcome, clock, picked image and network state.
 */
export interface Scenario<Seeded = unknown> extends SeedOptions<Seeded> {
  name: string;
  /** Cloud Functions, by name, that never answer or that fail with the given code. */
  functionFaults?: Record<string, ErrorCode | 'pending'>;
  /**
   * Holds the first read whose SQL contains this text, to show a screen's loading state. The
   * database runs one statement at a time, so every later statement waits too.
   */
  pendingRead?: string;
  steps?(context: StepContext<Seeded>): Promise<unknown>;
}

/** Infers the type of what `seed` resolves to, for `url` and `steps`. */
export function defineScenario<Seeded>(scenario: Scenario<Seeded>): Scenario {
  return scenario as Scenario;
}
