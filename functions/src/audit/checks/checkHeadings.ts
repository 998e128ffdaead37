import type { PageResource } from '../../website/resource';
import {
  createAbsenceProblem,
  createCountEvidence,
  createPageEvidence,
  type Problem,
} from '../problem';

export function checkHeadings(resource: PageResource): Problem[] {
  const { url, page } = resource;
  if (page.h1Texts.length === 0) return [createAbsenceProblem(resource, 'h1')];
  if (page.h1Texts.length > 1) {
    return [{ reason: 'h1Multiple', evidence: createCountEvidence(url, page.h1Texts) }];
  }
  return page.h1Texts[0] ? [] : [{ reason: 'h1Empty', evidence: createPageEvidence(url) }];
}
