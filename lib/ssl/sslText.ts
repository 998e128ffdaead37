import type { TFunction } from 'i18next';

import { REASON_BY_CERTIFICATE_PROBLEM, type AuditReason } from '~/contracts/auditReasons';

import type { SslCheck } from './sslCheckStore';
import { getSslStatus, type SslState } from './sslStatus';

/** A certificate problem has the same fix as the audit's finding for it. */
export const FIX_REASON_BY_SSL_STATE: Partial<Record<SslState, AuditReason>> = {
  ...REASON_BY_CERTIFICATE_PROBLEM,
  noHttps: 'httpsUnavailable',
  expiring: 'certificateExpired',
  wasExpiring: 'certificateExpired',
};

/** The badge's label, a one-line verdict, and what it means for visitors. */
export function describeSslCheck(t: TFunction<'ssl'>, check: SslCheck, nowMs: number) {
  const { state, daysLeft } = getSslStatus(check, nowMs);
  return {
    badge: t(`badges.${state}`, { count: daysLeft }),
    title: t(`titles.${state}`, { count: daysLeft }),
    message:
      state === 'unreachable'
        ? t(`unreachableMessages.${check.fetchError ?? 'connectionFailed'}`)
        : t(`messages.${state}`),
  };
}
