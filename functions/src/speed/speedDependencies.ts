import type { CallableOptions } from 'firebase-functions/https';

export interface SpeedDependencies {
  pageSpeedBaseUrl: string;
  cruxBaseUrl: string;
  /** Shared by all PageSpeed attempts of one call. */
  pageSpeedTimeoutMs: number;
  cruxTimeoutMs: number;
  getApiKey(): string;
  secrets: CallableOptions['secrets'];
}

/** A header keeps the key out of URLs, which proxies and error messages record. */
export function getApiKeyHeaders(dependencies: SpeedDependencies): Record<string, string> {
  return { 'X-goog-api-key': dependencies.getApiKey() };
}
