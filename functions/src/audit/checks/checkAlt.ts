import type { PageResource } from '../../website/resource';
import type { Problem } from '../problem';

export function checkAlt({ url, page: { images } }: PageResource): Problem[] {
  if (images.missingCount === 0) return [];
  const reason = images.missingCount > images.imageCount / 2 ? 'altMostMissing' : 'altSomeMissing';
  return [{ reason, evidence: { kind: 'images', url: url.href, ...images } }];
}
