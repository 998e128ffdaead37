import { TITLE_LENGTH } from '~/contracts/audit';

import type { PageResource } from '../../website/resource';
import {
  createAbsenceProblem,
  createCountEvidence,
  createTextEvidence,
  type Problem,
} from '../problem';

export function checkTitle(resource: PageResource): Problem[] {
  const { url, page } = resource;
  const [title] = page.titles;
  if (!title) return [createAbsenceProblem(resource, 'title')];

  const problems: Problem[] = [];
  const evidence = createTextEvidence(url, title);
  if (evidence.length < TITLE_LENGTH.min) problems.push({ reason: 'titleTooShort', evidence });
  if (evidence.length > TITLE_LENGTH.max) problems.push({ reason: 'titleTooLong', evidence });
  if (page.titles.length > 1) {
    problems.push({ reason: 'titleMultiple', evidence: createCountEvidence(url, page.titles) });
  }
  return problems;
}
