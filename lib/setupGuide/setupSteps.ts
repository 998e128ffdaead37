import type { TFunction } from 'i18next';

import type { Platform } from '~/contracts/platform';
import { formatInstructions, type Instructions } from '~/lib/audit/fixes';
import { getGuidePlatform } from '~/lib/platform/guidePlatform';
import { getBareDomain, getDisplayDomain } from '~/lib/sites/parseDomain';
import type { Site } from '~/lib/sites/site';

export const SEARCH_CONSOLE_URL = 'https://search.google.com/search-console/welcome';

/** How the owner proves to Google that the site is theirs. */
export type VerificationMethod = 'platform' | 'dns';

/** The property's address in the form that Search Console asks for with each method. */
export function getPropertyAddress(domain: string, method: VerificationMethod): string {
  return method === 'dns' ? getBareDomain(domain) : `https://${domain}/`;
}

/** The steps that put Google's code on the site or into its DNS. */
export function getVerificationSteps(
  t: TFunction<'setupGuide'>,
  platform: Platform,
  method: VerificationMethod
): Instructions {
  if (method === 'dns') return t('addRecord', { returnObjects: true });
  const guidePlatform = getGuidePlatform(platform);
  return {
    title:
      guidePlatform === 'other'
        ? t('addTag.otherTitle')
        : t('addTag.title', { platform: t(`platforms.${guidePlatform}`) }),
    steps: t(`addTag.${guidePlatform}`, { returnObjects: true }),
  };
}

/** Both methods, as plain text for someone who does not have the app. */
export function createSetupMessage(
  t: TFunction<'setupGuide'>,
  { domain, platform }: Pick<Site, 'domain' | 'platform'>
): string {
  const formatMethod = (method: VerificationMethod) =>
    formatInstructions({
      title: t(`share.methods.${method}`),
      steps: [
        t('share.open', { url: SEARCH_CONSOLE_URL }),
        t(`share.addProperty.${method}`, { address: getPropertyAddress(domain, method) }),
        ...getVerificationSteps(t, platform, method).steps,
        t('share.verify'),
      ],
    });
  return [
    t('share.request', { domain: getDisplayDomain(domain) }),
    formatMethod('platform'),
    formatMethod('dns'),
    t('share.grantAccess'),
    t('share.signature'),
  ].join('\n\n');
}
