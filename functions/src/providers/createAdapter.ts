import type { Credentials, GoogleCredentials } from '~/contracts/credentials';

import { createBingAdapter } from './bing/bingAdapter';
import { createGoogleAdapter, type GoogleAdapter } from './google/googleAdapter';
import type { ProviderDependencies } from './providerDependencies';
import type { SearchAdapter } from './searchAdapter';
import { createYandexAdapter } from './yandex/yandexAdapter';

export function createAdapter(
  dependencies: ProviderDependencies,
  credentials: GoogleCredentials
): GoogleAdapter;
export function createAdapter(
  dependencies: ProviderDependencies,
  credentials: Credentials
): SearchAdapter;
export function createAdapter(dependencies: ProviderDependencies, credentials: Credentials) {
  const options = {
    baseUrl: dependencies.apiBaseUrls[credentials.engine],
    requestTimeoutMs: dependencies.requestTimeoutMs,
    nowMs: dependencies.getTimeMs(),
  };
  switch (credentials.engine) {
    case 'google':
      return createGoogleAdapter(credentials.accessToken, options);
    case 'bing':
      return createBingAdapter(credentials.apiKey, options);
    case 'yandex':
      return createYandexAdapter(credentials.accessToken, options);
  }
}
