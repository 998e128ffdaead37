import type { Severity } from '~/contracts/audit';

import type { SslCheck } from './sslCheckStore';

const DAY_MS = 24 * 60 * 60 * 1000;
const EXPIRY_WARNING_DAYS = 14;

const SEVERITIES = {
  unreachable: 'fail',
  noHttps: 'fail',
  expired: 'fail',
  notYetValid: 'fail',
  selfSigned: 'fail',
  wrongHost: 'fail',
  untrusted: 'fail',
  expiring: 'warn',
  serverError: 'warn',
  incompleteChain: 'warn',
  valid: 'pass',
} as const satisfies Record<string, Severity>;

export type SslState = keyof typeof SEVERITIES;

export interface SslStatus {
  /** The most serious thing that the check found. */
  state: SslState;
  severity: Severity;
  /** Days until the certificate expires, rounded up; 0 when it has expired or there is none. */
  daysLeft: number;
}

/** Takes the current time, so that a stored check counts down and expires without a new request. */
export function getSslStatus(check: SslCheck, nowMs: number): SslStatus {
  const remainingMs = check.certExpiresAtMs === null ? 0 : check.certExpiresAtMs - nowMs;
  const daysLeft = Math.max(0, Math.ceil(remainingMs / DAY_MS));
  const state = getSslState(check, daysLeft);
  return { state, severity: SEVERITIES[state], daysLeft };
}

function getSslState(check: SslCheck, daysLeft: number): SslState {
  if (check.fetchError !== null) return 'unreachable';
  if (check.certExpiresAtMs === null) return 'noHttps';
  if (daysLeft === 0) return 'expired';
  if (check.certProblem !== null && check.certProblem !== 'incompleteChain') {
    return check.certProblem;
  }
  if (daysLeft <= EXPIRY_WARNING_DAYS) return 'expiring';
  if (check.httpStatus !== null && check.httpStatus >= 500) return 'serverError';
  return check.certProblem ?? 'valid';
}
