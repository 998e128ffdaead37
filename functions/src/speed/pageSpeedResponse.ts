import { z } from 'zod';

import { AppError, type ErrorCode } from '~/contracts/errors';
import type { FieldData, SpeedResult } from '~/contracts/speed';

import {
  createProviderError,
  parseProviderBody,
  type ProviderResponse,
} from '../providers/providerHttp';
import { loadingExperienceSchema } from './fieldData';
import { auditReferenceSchema, auditSchema, listLargestImprovements } from './improvements';

export interface LabResult extends Omit<SpeedResult, 'field'> {
  /** PageSpeed's copy of the origin's CrUX record, which Google has announced it will remove. */
  embeddedField: FieldData | null;
}

const ERROR_CODE_BY_LIGHTHOUSE_CODE: Record<string, ErrorCode> = {
  FAILED_DOCUMENT_REQUEST: 'siteUnreachable',
  DNS_FAILURE: 'siteNotFound',
  ERRORED_DOCUMENT_REQUEST: 'siteHttpError',
  INSECURE_DOCUMENT_REQUEST: 'siteCertificateInvalid',
  CHROME_INTERSTITIAL_ERROR: 'siteCertificateInvalid',
  NOT_HTML: 'siteNotHtml',
  NO_FCP: 'pageNotRendered',
  PAGE_HUNG: 'pageNotRendered',
  PROTOCOL_TIMEOUT: 'pageNotRendered',
  TARGET_CRASHED: 'pageNotRendered',
};

const errorBodySchema = z.object({
  error: z.object({
    message: z.string(),
    errors: z.array(z.object({ reason: z.string() })).default([]),
  }),
});

const runtimeErrorBodySchema = z.object({
  lighthouseResult: z.object({ runtimeError: z.object({ code: z.string(), message: z.string() }) }),
});

const resultBodySchema = z.object({
  originLoadingExperience: loadingExperienceSchema.nullable().catch(null),
  lighthouseResult: z.object({
    finalUrl: z.url({ protocol: /^https?$/ }),
    // There are over 40 audits, and a new shape in one of them must not discard the run.
    audits: z.record(z.string(), auditSchema.catch({})),
    categories: z.object({
      performance: z.object({
        score: z.number().min(0).max(1).nullish(),
        auditRefs: z.array(auditReferenceSchema),
      }),
    }),
  }),
});

export function parsePageSpeedResponse(response: ProviderResponse): LabResult {
  if (response.status !== 200) throw createProviderError(response, classifyErrorBody(response));

  const failure = runtimeErrorBodySchema.safeParse(response.body).data?.lighthouseResult
    .runtimeError;
  if (failure && failure.code !== 'NO_ERROR') {
    const errorCode = classifyPageFailure(failure.code, failure.message) ?? 'pageNotRendered';
    throw new AppError(errorCode, `The PageSpeed result has a runtimeError (${errorCode}).`);
  }

  const body = parseProviderBody(response, resultBodySchema);
  const { finalUrl, audits, categories } = body.lighthouseResult;
  const { score, auditRefs } = categories.performance;
  const readMetric = (auditId: string, digitCount = 0) => {
    const value = audits[auditId]?.numericValue;
    return typeof value === 'number' ? Number(value.toFixed(digitCount)) : null;
  };
  return {
    url: finalUrl,
    score: typeof score === 'number' ? Math.round(score * 100) : null,
    lab: {
      lcp: readMetric('largest-contentful-paint'),
      cls: readMetric('cumulative-layout-shift', 3),
      fcp: readMetric('first-contentful-paint'),
      tbt: readMetric('total-blocking-time'),
      speedIndex: readMetric('speed-index'),
    },
    improvements: listLargestImprovements(auditRefs, audits),
    embeddedField: body.originLoadingExperience,
  };
}

/** A page failure arrives under both 400 and 500, so the message decides before the status. */
function classifyErrorBody({ status, body }: ProviderResponse): ErrorCode | undefined {
  const { message = '', errors = [] } = errorBodySchema.safeParse(body).data?.error ?? {};
  const lighthouseCode = /^Lighthouse returned error: ([A-Z_]+)\./.exec(message)?.[1];
  if (lighthouseCode) return classifyPageFailure(lighthouseCode, message) ?? 'pageNotRendered';

  const hasReason = (pattern: RegExp) => errors.some(({ reason }) => pattern.test(reason));
  if (hasReason(/LimitExceeded$|^quotaExceeded$/)) return 'quotaExceeded';
  if (hasReason(/^lighthouseUserError$/)) return 'pageNotRendered';
  const isKeyRefused = status === 401 || status === 403 || /API key/i.test(message);
  return isKeyRefused ? 'serverMisconfigured' : undefined;
}

function classifyPageFailure(lighthouseCode: string, message: string): ErrorCode | undefined {
  if (/\(Status code: (?:403|429)\)/.test(message)) return 'siteBlocked';
  if (message.includes('net::ERR_TOO_MANY_REDIRECTS')) return 'siteRedirectLoop';
  if (message.includes('net::ERR_TIMED_OUT')) return 'siteTimeout';
  return ERROR_CODE_BY_LIGHTHOUSE_CODE[lighthouseCode];
}
