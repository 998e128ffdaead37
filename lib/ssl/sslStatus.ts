import type { Severity } from '~/contracts/audit';
import { DAY_MS } from '~/contracts/duration';

import type { SslCheck } from './sslCheckStore';

const EXPIRY_WARNING_DAYS = 14;
/** After this long, as on a read-only site, the certificate may well have been renewed. */
const MAX_COUNTDOWN_AGE_MS = 7 * DAY_MS;

/** An unpaid or missing site. Any other 4xx is usually bot protection, which visitors pass. */
const SITE_GONE_STATUSES = [402, 404, 410];

const SEVERITIES = {
  unreachable: 'fail',
  noHttps: 'fail',
  expired: 'fail',
  notYetValid: 'fail',
  selfSigned: 'fail',
  wrongHost: 'fail',
  untrusted: 'fail',
  expiring: 'warn',
  wasExpiring: 'warn',
  errorStatus: 'warn',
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

/**
 * A recent check counts down to `nowMs` without a new request. An old one reads as it did then, but
 * names no number of days.
 */
export function getSslStatus(check: SslCheck, nowMs: number): SslStatus {
  const isOld = nowMs - check.checkedAtMs > MAX_COUNTDOWN_AGE_MS;
  const timeMs = isOld ? check.checkedAtMs : nowMs;
  const remainingMs = check.certExpiresAtMs === null ? 0 : check.certExpiresAtMs - timeMs;
  const daysLeft = Math.max(0, Math.ceil(remainingMs / DAY_MS));
  const checkedState = getSslState(check, daysLeft);
  const state = isOld && checkedState === 'expiring' ? 'wasExpiring' : checkedState;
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
  if (check.httpStatus !== null && isErrorStatus(check.httpStatus)) return 'errorStatus';
  return check.certProblem ?? 'valid';
}

function isErrorStatus(httpStatus: number): boolean {
  return httpStatus >= 500 || SITE_GONE_STATUSES.includes(httpStatus);
}
