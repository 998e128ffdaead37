import type { SslResult } from '~/contracts/ssl';

import type { Certificate } from '../http/certificate';
import { isSameSite } from '../http/url';
import type { Resource } from '../website/resource';
import { getHomeTimeoutMs, hasResponse, visitHome } from '../website/visitHome';
import { runWithClient, type WebsiteDependencies } from '../website/websiteClient';

function getProblemRank({ problem }: Certificate): number {
  if (problem === null) return 0;
  return problem === 'incompleteChain' ? 1 : 2;
}

/**
 * A visitor passes the certificates of both the domain and its `www` name, so the one in the worst
 * state counts, and among equals the first to expire.
 */
function findWorstCertificate(chain: Resource[]): Certificate | undefined {
  const siteUrl = chain.find((resource) => resource.certificate)?.url;
  return chain
    .flatMap(({ url, certificate }) => (siteUrl && isSameSite(url, siteUrl) && certificate) || [])
    .sort(
      (first, second) =>
        getProblemRank(second) - getProblemRank(first) || first.expiresAtMs - second.expiresAtMs
    )[0];
}

export async function checkSsl(dependencies: WebsiteDependencies, url: URL): Promise<SslResult> {
  const timeoutMs = getHomeTimeoutMs(dependencies.timeouts);
  const visit = await runWithClient({ ...dependencies, timeoutMs, skipsBodies: true }, (client) =>
    visitHome(client, url, hasResponse)
  );
  const certificate = findWorstCertificate(visit.chain);
  return {
    reachable: hasResponse(visit),
    httpStatus: visit.chain.at(-1)?.status ?? null,
    certExpiresAt: certificate ? new Date(certificate.expiresAtMs).toISOString() : null,
    certIssuer: certificate?.issuer ?? null,
    certProblem: certificate?.problem ?? null,
    error: hasResponse(visit) ? null : visit.error,
  };
}
