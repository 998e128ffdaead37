import type { Credentials } from '~/contracts/credentials';
import type { OAuthEngine, OAuthTokens } from '~/contracts/oauth';
import type { SecretStore } from '~/lib/services/services';

export interface OAuthSecret {
  engine: OAuthEngine;
  accessToken: string;
  refreshToken: string;
  refreshAtMs: number;
  expiresAtMs: number;
}

export type ConnectionSecret = OAuthSecret | { engine: 'bing'; apiKey: string };

export function createOAuthSecret(
  engine: OAuthEngine,
  tokens: OAuthTokens,
  nowMs: number
): OAuthSecret {
  return {
    engine,
    accessToken: tokens.accessToken,
    refreshToken: tokens.refreshToken,
    refreshAtMs: nowMs + tokens.refreshAfterSeconds * 1000,
    expiresAtMs: nowMs + tokens.expiresInSeconds * 1000,
  };
}

/** What an engine call needs. The refresh token is left out. */
export function getCredentials(secret: ConnectionSecret): Credentials {
  if (secret.engine === 'bing') return secret;
  return { engine: secret.engine, accessToken: secret.accessToken };
}

export function isSameSecret(first: ConnectionSecret | null, second: ConnectionSecret | null) {
  return JSON.stringify(first) === JSON.stringify(second);
}

function getSecretKey(connectionId: string): string {
  return `connection.${connectionId}`;
}

export async function readSecret(
  secrets: SecretStore,
  connectionId: string
): Promise<ConnectionSecret | null> {
  const json = await secrets.getItem(getSecretKey(connectionId));
  return json === null ? null : (JSON.parse(json) as ConnectionSecret);
}

export function writeSecret(secrets: SecretStore, connectionId: string, secret: ConnectionSecret) {
  return secrets.setItem(getSecretKey(connectionId), JSON.stringify(secret));
}

export function removeSecret(secrets: SecretStore, connectionId: string) {
  return secrets.removeItem(getSecretKey(connectionId));
}
