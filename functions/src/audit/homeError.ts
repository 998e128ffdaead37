import { AppError, type ErrorCode } from '~/contracts/errors';
import type { FetchError } from '~/contracts/ssl';

import { parseRetryAfterMs } from '../http/headers';
import { isSuccessStatus, type Resource } from '../website/resource';
import { getVisitOutcome, type Visit } from '../website/websiteClient';

/** WordPress and its coming-soon plugins ask for this long or longer; throttling asks for less. */
const MIN_MAINTENANCE_DELAY_MS = 10 * 60 * 1000;

const ERROR_CODE_BY_FETCH_ERROR: Record<FetchError, ErrorCode> = {
  hostNotFound: 'siteNotFound',
  addressNotPublic: 'siteAddressNotPublic',
  connectionRefused: 'siteUnreachable',
  connectionFailed: 'siteUnreachable',
  invalidBody: 'siteUnreachable',
  timeout: 'siteTimeout',
  redirectLoop: 'siteRedirectLoop',
  invalidRedirect: 'siteRedirectLoop',
};

function isUnderMaintenance({ status, headers }: Resource): boolean {
  return status === 503 && (parseRetryAfterMs(headers) ?? 0) >= MIN_MAINTENANCE_DELAY_MS;
}

/** Whether the site refused the audit in particular. Maintenance and a 401 stop every visitor. */
function isAuditRefused(resource: Resource): boolean {
  return (resource.isBlocked || resource.status === 403) && !isUnderMaintenance(resource);
}

/** Why a visit to the home page ended without a page. */
export function createHomeError(visit: Visit): AppError {
  const { httpStatus, error } = getVisitOutcome(visit);
  const message = `The home page was not read (status ${httpStatus}, error ${error}).`;
  if (visit.resource && isAuditRefused(visit.resource)) return new AppError('siteBlocked', message);
  if (error) return new AppError(ERROR_CODE_BY_FETCH_ERROR[error], message);
  return new AppError(isSuccessStatus(httpStatus ?? 0) ? 'siteNotHtml' : 'siteHttpError', message);
}
