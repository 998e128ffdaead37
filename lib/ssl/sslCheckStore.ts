import type { CertificateProblem, FetchError, SslResult } from '~/contracts/ssl';
import type { SqlReader, Transaction } from '~/lib/database/database';

export interface SslCheck {
  siteId: string;
  /** Why the site was unreachable, or null if it responded. */
  fetchError: FetchError | null;
  httpStatus: number | null;
  certExpiresAtMs: number | null;
  certIssuer: string | null;
  certProblem: CertificateProblem | null;
  checkedAtMs: number;
}

const SELECT_CHECKS = `
  SELECT site_id AS siteId, fetch_error AS fetchError, http_status AS httpStatus,
         cert_expires_at_ms AS certExpiresAtMs, cert_issuer AS certIssuer,
         cert_problem AS certProblem, checked_at_ms AS checkedAtMs
  FROM ssl_checks`;

export function listSslChecks(reader: SqlReader): Promise<SslCheck[]> {
  return reader.getAll<SslCheck>(SELECT_CHECKS);
}

export function findSslCheck(reader: SqlReader, siteId: string): Promise<SslCheck | null> {
  return reader.getFirst<SslCheck>(`${SELECT_CHECKS} WHERE site_id = ?`, [siteId]);
}

export async function saveSslCheck(
  transaction: Transaction,
  siteId: string,
  result: SslResult,
  checkedAtMs: number
): Promise<void> {
  await transaction.run(
    `INSERT OR REPLACE INTO ssl_checks
       (site_id, fetch_error, http_status, cert_expires_at_ms, cert_issuer, cert_problem,
        checked_at_ms)
     VALUES (?, ?, ?, ?, ?, ?, ?)`,
    [
      siteId,
      result.reachable ? null : (result.error ?? 'connectionFailed'),
      result.httpStatus,
      result.certExpiresAt === null ? null : Date.parse(result.certExpiresAt),
      result.certIssuer,
      result.certProblem,
      checkedAtMs,
    ]
  );
}
