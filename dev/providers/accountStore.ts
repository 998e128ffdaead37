import type { Engine } from '~/contracts/engine';
import type { OAuthEngine } from '~/contracts/oauth';

import {
  accountOptionsSchema,
  type AccountOptions,
  type AccountOptionsInput,
  type ProviderFault,
} from './accountOptions';
import { AGENCY_ACCOUNT_ID, DEFAULT_ACCOUNT_ID } from './identifiers';
import { AGENCY_DOMAINS, SAMPLE_DOMAINS } from './traffic/sampleDomains';

export interface Account extends AccountOptions {
  id: string;
  /** `serial` orders a fault against the tokens, which carry one too. */
  faults: Partial<Record<Engine, { name: ProviderFault; serial: number }>>;
  requestCounts: Record<Engine, number>;
  refreshCount: number;
}

type TokenKind = 'access' | 'refresh';

export const TOKEN_LIFETIME_SECONDS: Record<OAuthEngine, number> = {
  google: 3599,
  yandex: 180 * 24 * 60 * 60,
};

export type AccountStore = ReturnType<typeof createAccountStore>;

/** Tokens name their account and are not stored, so the built-in accounts survive a restart. */
export function createAccountStore() {
  const accounts = new Map<string, Account>();
  let lastSerial = 0;

  function createSerial(): number {
    lastSerial = Math.max(lastSerial + 1, Date.now());
    return lastSerial;
  }

  function addAccount(id: string, options: AccountOptionsInput): void {
    accounts.set(id, {
      ...accountOptionsSchema.parse(options),
      id,
      faults: {},
      requestCounts: { google: 0, bing: 0, yandex: 0 },
      refreshCount: 0,
    });
  }

  addAccount(DEFAULT_ACCOUNT_ID, {
    domains: SAMPLE_DOMAINS,
    prefixes: ['https://www.lunaceramics.example/', 'https://trailnotes.example/blog/'],
    unverifiedDomains: ['unverified.example'],
  });
  addAccount(AGENCY_ACCOUNT_ID, { domains: AGENCY_DOMAINS });

  return {
    addAccount,
    findAccount: (id: string) => accounts.get(id),

    setFault(account: Account, engine: Engine, name: ProviderFault | null): void {
      account.faults[engine] = name ? { name, serial: createSerial() } : undefined;
    },

    createToken(account: Account, engine: OAuthEngine, kind: TokenKind): string {
      return [engine, kind, account.id, createSerial()].join('.');
    },

    /** Undefined for a token that this server could not have issued. */
    readToken(token: string, engine: OAuthEngine, kind: TokenKind) {
      const [tokenEngine, tokenKind, accountId = '', serial] = token.split('.');
      const account = accounts.get(accountId);
      if (!account || tokenEngine !== engine || tokenKind !== kind) return undefined;
      const fault = account.faults[engine];
      const isOlderThanFault = fault !== undefined && Number(serial) < fault.serial;
      const isRejected =
        isOlderThanFault &&
        (fault.name === 'revoked' || (fault.name === 'expiredToken' && kind === 'access'));
      return { account, isValid: !isRejected };
    },
  };
}
