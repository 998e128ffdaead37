import { DESCRIPTION_LENGTH } from '~/contracts/audit';

import type { PageResource } from '../../website/resource';
import {
  createAbsenceProblem,
  createCountEvidence,
  createPageEvidence,
  createTextEvidence,
  type Problem,
} from '../problem';

export function checkMeta(resource: PageResource): Problem[] {
  const { url, page } = resource;
  // Some platforms write a blank tag before the one that the owner adds, and Google reads both.
  const description = page.descriptions.find(({ text }) => text);
  if (!description) return [createAbsenceProblem(resource, 'meta')];

  const problems: Problem[] = [];
  const evidence = createTextEvidence(url, description.text);
  if (evidence.length < DESCRIPTION_LENGTH.min) problems.push({ reason: 'metaTooShort', evidence });
  if (evidence.length > DESCRIPTION_LENGTH.max) problems.push({ reason: 'metaTooLong', evidence });
  if (page.descriptions.length > 1) {
    const texts = page.descriptions.map(({ text }) => text);
    problems.push({ reason: 'metaMultiple', evidence: createCountEvidence(url, texts) });
  }
  if (!description.isInHead) {
    problems.push({ reason: 'metaOutsideHead', evidence: createPageEvidence(url) });
  }
  return problems;
}
