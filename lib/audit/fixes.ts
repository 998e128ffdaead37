import type { TFunction } from 'i18next';

import type { AuditReason } from '~/contracts/auditReasons';
import type { Platform } from '~/contracts/platform';
import { getGuidePlatform } from '~/lib/platform/guidePlatform';

/** Reasons that are fixed in the same part of a platform's admin share one guide. */
const GUIDE_BY_REASON = {
  titleMissing: 'title',
  titleTooShort: 'title',
  titleTooLong: 'title',
  titleMultiple: 'headCode',
  titleNeedsJavaScript: 'rendering',
  titleUnverified: 'partialPage',
  metaMissing: 'description',
  metaTooShort: 'description',
  metaTooLong: 'description',
  metaMultiple: 'headCode',
  metaOutsideHead: 'headCode',
  metaNeedsJavaScript: 'rendering',
  metaUnverified: 'partialPage',
  h1Missing: 'heading',
  h1Multiple: 'heading',
  h1Empty: 'heading',
  h1NeedsJavaScript: 'rendering',
  h1Unverified: 'partialPage',
  altMostMissing: 'imageAlt',
  altSomeMissing: 'imageAlt',
  canonicalMissing: 'canonical',
  canonicalEmpty: 'canonical',
  canonicalRelative: 'canonical',
  canonicalInvalid: 'canonical',
  canonicalConflicting: 'headCode',
  canonicalAfterHeadEnded: 'headCode',
  canonicalInBody: 'headCode',
  canonicalTargetBroken: 'canonical',
  canonicalOtherDomain: 'canonical',
  canonicalPointsToHome: 'canonical',
  canonicalInsecure: 'canonical',
  canonicalNeedsJavaScript: 'rendering',
  canonicalUnverified: 'partialPage',
  homeNoindex: 'indexing',
  robotsBlocksGoogle: 'robotsRules',
  robotsUnreachable: 'robotsFile',
  robotsMissing: 'robotsFile',
  robotsBlocksBing: 'robotsRules',
  robotsBlocksYandex: 'robotsRules',
  robotsUnverified: 'botProtection',
  sitemapMissing: 'sitemapSetup',
  sitemapErrorStatus: 'sitemapRepair',
  sitemapEmpty: 'sitemapSetup',
  sitemapMalformed: 'sitemapRepair',
  sitemapChildBroken: 'sitemapRepair',
  sitemapDeclaredBroken: 'robotsRules',
  sitemapUnverified: 'botProtection',
  linkNotFound: 'link',
  linkServerError: 'pageError',
  linkAccessRefused: 'pageAccess',
  linkRedirectLoop: 'redirects',
  linkNoResponse: 'pageError',
  linkBlocked: 'botProtection',
  linksDisallowed: 'robotsRules',
  httpsUnavailable: 'certificate',
  certificateExpired: 'certificate',
  certificateNotYetValid: 'certificate',
  certificateSelfSigned: 'certificate',
  certificateWrongHost: 'certificate',
  certificateUntrusted: 'certificate',
  certificateIncompleteChain: 'certificate',
  httpsDowngrade: 'httpsRedirect',
  httpNotRedirected: 'httpsRedirect',
  httpError: 'httpsRedirect',
  httpPortClosed: 'httpsRedirect',
  httpsUnverified: 'botProtection',
} as const satisfies Record<AuditReason, string>;

export interface Instructions {
  title: string;
  /** What the platform does by itself, or does not let the owner change. */
  note?: string;
  /** Menu names are between `**` marks. */
  steps: readonly string[];
}

export function getFix(
  t: TFunction<'audit'>,
  reason: AuditReason,
  platform: Platform
): Instructions {
  const guidePlatform = getGuidePlatform(platform);
  const guide: Omit<Instructions, 'title'> = t(
    `guides.${GUIDE_BY_REASON[reason]}.${guidePlatform}`,
    {
      ns: 'auditFixes',
      returnObjects: true,
      action: t(`reasons.${reason}.action`, { ns: 'auditFixes' }),
    }
  );
  const title =
    guidePlatform === 'other'
      ? t('finding.howToFix')
      : t('finding.howToFixIn', {
          platform: t(`platforms.${guidePlatform}`, { ns: 'setupGuide' }),
        });
  return { title, ...guide };
}

/** The instructions as numbered plain text, for the share sheet. */
export function formatInstructions({ title, note, steps }: Instructions): string {
  const numberedSteps = steps.map((step, index) => `${index + 1}. ${step.replaceAll('**', '')}`);
  return [title, ...(note ? [note] : []), ...numberedSteps].join('\n');
}
