import * as logger from 'firebase-functions/logger';

import { AppError, getErrorCode } from '~/contracts/errors';
import type { FieldData, SpeedResult, Strategy } from '~/contracts/speed';

import {
  createProviderError,
  parseProviderBody,
  sendProviderRequest,
} from '../providers/providerHttp';
import { cruxResponseSchema } from './fieldData';
import { parsePageSpeedResponse, type LabResult } from './pageSpeedResponse';
import { getApiKeyHeaders, type SpeedDependencies } from './speedDependencies';

/** A timer can fire slightly before the wall clock reaches its deadline. */
const TIMER_TOLERANCE_MS = 50;

const PAGESPEED_STRATEGIES = { mobile: 'MOBILE', desktop: 'DESKTOP' };
const CRUX_FORM_FACTORS = { mobile: 'PHONE', desktop: 'DESKTOP' };

/** Google fetches the page, so this function sends no request to `domain`. */
export async function measureSpeed(
  dependencies: SpeedDependencies,
  domain: string,
  strategy: Strategy
): Promise<SpeedResult> {
  const { embeddedField, ...labResult } = await fetchLabResult(dependencies, domain, strategy);
  const { origin } = new URL(labResult.url);
  const field = await fetchFieldData(dependencies, origin, strategy).catch((error: unknown) => {
    if (!(error instanceof AppError)) throw error;
    logger.warn(error.message);
    return embeddedField ?? { status: 'failed' as const };
  });
  return { ...labResult, field };
}

async function fetchLabResult(
  dependencies: SpeedDependencies,
  domain: string,
  strategy: Strategy
): Promise<LabResult> {
  const { pageSpeedBaseUrl, pageSpeedTimeoutMs } = dependencies;
  const deadlineMs = Date.now() + pageSpeedTimeoutMs;

  function sendRequest(url: string) {
    const query = new URLSearchParams({ url, strategy: PAGESPEED_STRATEGIES[strategy] });
    return sendProviderRequest('pagespeed', `${pageSpeedBaseUrl}/runPagespeed?${query}`, {
      headers: getApiKeyHeaders(dependencies),
      timeoutMs: Math.max(0, deadlineMs - Date.now()),
    });
  }

  async function testPage(url: string) {
    const response = await sendRequest(url);
    // Lighthouse answers 500 to its own transient failures.
    return parsePageSpeedResponse(response.status === 500 ? await sendRequest(url) : response);
  }

  try {
    return await testPage(`https://${domain}/`).catch((error: unknown) => {
      // A site without HTTPS refuses the connection.
      if (getErrorCode(error) === 'siteUnreachable') return testPage(`http://${domain}/`);
      throw error;
    });
  } catch (error) {
    if (Date.now() < deadlineMs - TIMER_TOLERANCE_MS) throw error;
    throw new AppError('timeout', `PageSpeed gave no result within ${pageSpeedTimeoutMs} ms.`);
  }
}

async function fetchFieldData(
  dependencies: SpeedDependencies,
  origin: string,
  strategy: Strategy
): Promise<FieldData> {
  const url = `${dependencies.cruxBaseUrl}/records:queryRecord`;
  const response = await sendProviderRequest('crux', url, {
    method: 'POST',
    headers: { ...getApiKeyHeaders(dependencies), 'Content-Type': 'application/json' },
    body: JSON.stringify({ origin, formFactor: CRUX_FORM_FACTORS[strategy] }),
    timeoutMs: dependencies.cruxTimeoutMs,
  });
  if (response.status === 404) return { status: 'insufficient' };
  if (response.status !== 200) throw createProviderError(response);
  return parseProviderBody(response, cruxResponseSchema);
}
