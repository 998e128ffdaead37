import { REASON_BY_CERTIFICATE_PROBLEM } from '~/contracts/auditReasons';

import { isSecure } from '../../http/url';
import { isSuccessStatus, type Resource } from '../../website/resource';
import type { Visit } from '../../website/websiteClient';
import type { Crawl } from '../crawlSite';
import { createResponseEvidence, createValueEvidence, type Problem } from '../problem';

/** At most one problem for each origin. */
function checkCertificates(resources: Resource[]): Problem[] {
  const problemsByOrigin = new Map<string, Problem>();
  for (const { url, certificate } of resources) {
    if (!certificate?.problem) continue;
    const expiresAt = new Date(certificate.expiresAtMs).toISOString();
    problemsByOrigin.set(url.origin, {
      reason: REASON_BY_CERTIFICATE_PROBLEM[certificate.problem],
      evidence: { kind: 'certificate', url: `${url.origin}/`, expiresAt },
    });
  }
  return [...problemsByOrigin.values()];
}

function findDowngrade({ chain }: Visit): Problem | undefined {
  for (const [index, { url }] of chain.entries()) {
    const nextUrl = chain[index + 1]?.url;
    if (nextUrl && isSecure(url) && !isSecure(nextUrl)) {
      return { reason: 'httpsDowngrade', evidence: createValueEvidence(url, nextUrl.href) };
    }
  }
  return undefined;
}

function checkRedirect({ homeVisit, schemeVisits: { http, https } }: Crawl): Problem[] {
  if (!http) return [{ reason: 'httpsUnverified', evidence: createResponseEvidence(homeVisit) }];
  const evidence = createResponseEvidence(http);
  const lastResponse = http.chain.at(-1);
  if (!lastResponse) return [{ reason: 'httpPortClosed', evidence }];
  if (isSecure(lastResponse.url) && http.error !== 'redirectLoop') return [];
  if (lastResponse.isBlocked || http.error === 'timeout') {
    return [{ reason: 'httpsUnverified', evidence }];
  }
  if (!isSuccessStatus(lastResponse.status)) return [{ reason: 'httpError', evidence }];
  const hasHttps = [https, homeVisit].some((visit) =>
    visit?.chain.some(({ url }) => isSecure(url))
  );
  return [{ reason: hasHttps ? 'httpNotRedirected' : 'httpsUnavailable', evidence }];
}

export function checkHttps(crawl: Crawl): Problem[] {
  const { homeVisit, schemeVisits, links } = crawl;
  const homeVisits = [homeVisit, schemeVisits.http, schemeVisits.https].flatMap(
    (visit) => visit ?? []
  );
  const linkVisits = links.map((link) => link.visit);
  // An inner redirect through http: and back is untidy; one that ends there is a downgrade.
  const insecureLinkVisits = linkVisits.filter(
    ({ resource }) => resource && !isSecure(resource.url)
  );
  const downgrade = [...homeVisits, ...insecureLinkVisits].map(findDowngrade).find(Boolean);
  return [
    ...checkCertificates([...homeVisits, ...linkVisits].flatMap(({ chain }) => chain)),
    ...(downgrade ? [downgrade] : checkRedirect(crawl)),
  ];
}
