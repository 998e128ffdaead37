import { platformSchema, type Platform } from '~/contracts/platform';

/** The platforms that have steps of their own, and that the user can choose from. */
export const GUIDE_PLATFORMS = platformSchema.exclude(['unknown']).options;
type GuidePlatform = (typeof GUIDE_PLATFORMS)[number];

export function getGuidePlatform(platform: Platform): GuidePlatform {
  return platform === 'unknown' ? 'other' : platform;
}
