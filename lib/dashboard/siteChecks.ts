import { listSiteAuditSummaries, type AuditSummary } from '~/lib/audit/auditRunStore';
import type { SqlReader } from '~/lib/database/database';
import { listLatestSpeedScores, type SpeedScore } from '~/lib/speed/speedRunStore';
import { listSslChecks, type SslCheck } from '~/lib/ssl/sslCheckStore';
import { getSslStatus, type SslStatus } from '~/lib/ssl/sslStatus';

/** The latest result of each check on a site. Null means that the check has not run. */
export interface SiteChecks {
  sslCheck: SslCheck | null;
  sslStatus: SslStatus | null;
  audit: AuditSummary | null;
  speed: SpeedScore | null;
}

/** Reads the checks of all sites in three queries, and returns their lookup by site id. */
export async function readSiteChecks(
  reader: SqlReader,
  nowMs: number
): Promise<(siteId: string) => SiteChecks> {
  const sslChecks = indexBySite(await listSslChecks(reader));
  const audits = indexBySite(await listSiteAuditSummaries(reader));
  const speedScores = indexBySite(await listLatestSpeedScores(reader));

  return (siteId) => {
    const sslCheck = sslChecks.get(siteId) ?? null;
    return {
      sslCheck,
      sslStatus: sslCheck && getSslStatus(sslCheck, nowMs),
      audit: audits.get(siteId) ?? null,
      speed: speedScores.get(siteId) ?? null,
    };
  };
}

function indexBySite<Row extends { siteId: string }>(rows: readonly Row[]): Map<string, Row> {
  return new Map(rows.map((row) => [row.siteId, row]));
}
