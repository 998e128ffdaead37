import type { AuditCheck } from '~/contracts/audit';
import { createAuditPage, createAuditResult, saveWeeklyAudits } from '~/dev/samples/auditResults';
import { defineScenario, type Scenario, type StepContext } from '~/dev/screenshots/scenario';
import { createLuna, createOfflineSeed, createReadOnlySeed } from '~/dev/screenshots/seeds';
import type { NodeRuntime } from '~/dev/services/nodeRuntime';
import { runAudit } from '~/lib/audit/runAudit';
import type { Site } from '~/lib/sites/site';
import { createSite, updateSite } from '~/lib/sites/siteStore';

const LONG_DOMAIN = 'anadolu-el-yapimi-seramik-ve-porselen-atolyeleri-birligi.example';
const LONG_URL = `https://${LONG_DOMAIN}/koleksiyonlar/el-yap%C4%B1m%C4%B1-seramik-kupalar-ve-fincan-tak%C4%B1mlar%C4%B1/mavi-s%C4%B1rl%C4%B1-kupa?renk=lacivert`;
const LONG_TITLE =
  'El Yapımı Mavi Sırlı Seramik Kupa, 350 ml, Bulaşık Makinesinde Yıkanabilir | Anadolu Seramik';
const AUDIT_HISTORY_SQL = 'result_json AS resultJson';

const url = (site: Site) => `/sites/${site.id}/audit`;
const pagesUrl = (site: Site) => `/sites/${site.id}/audit-pages`;

async function seedLuna(runtime: NodeRuntime): Promise<Site> {
  const site = await createLuna(runtime);
  const lasting = ['titleTooLong', 'metaMissing', 'altSomeMissing', 'h1Multiple'] as const;
  await saveWeeklyAudits(runtime, site.id, [
    createAuditResult([...lasting, 'canonicalMissing', 'sitemapMissing', 'httpPortClosed']),
    createAuditResult([...lasting, 'canonicalMissing', 'sitemapMissing']),
    createAuditResult([...lasting, 'canonicalMissing']),
  ]);
  await runAudit(runtime, { site });
  return site;
}

function seedAudited(domain: string) {
  return async (runtime: NodeRuntime) => {
    const site = await createSite(runtime, { domain, displayName: null });
    await runAudit(runtime, { site });
    return site;
  };
}

/** Long addresses, several issues in one check, and a platform that limits the owner. */
async function seedWorstCase(runtime: NodeRuntime): Promise<Site> {
  const site = await createSite(runtime, { domain: LONG_DOMAIN, displayName: null });
  await updateSite(runtime, site.id, { platform: 'squarespace' });
  const robotsUrl = `https://${LONG_DOMAIN}/robots.txt`;
  const result = createAuditResult(
    [
      {
        reason: 'titleTooLong',
        totalCount: 12,
        evidence: [{ kind: 'text', url: LONG_URL, text: LONG_TITLE, length: 1_240 }],
      },
      {
        reason: 'titleMultiple',
        totalCount: 1,
        evidence: [{ kind: 'count', url: LONG_URL, count: 2, texts: [LONG_TITLE, ''] }],
      },
      {
        reason: 'robotsBlocksGoogle',
        totalCount: 1,
        evidence: [{ kind: 'value', url: robotsUrl, value: 'Disallow: /' }],
      },
    ],
    {
      pagesChecked: 21,
      pages: [
        createAuditPage({
          url: LONG_URL,
          title: LONG_TITLE,
          reasons: ['titleTooLong', 'titleMultiple'],
        }),
        createAuditPage({ url: `https://${LONG_DOMAIN}/katalog.pdf`, state: 'notHtml' }),
        createAuditPage({
          url: `https://${LONG_DOMAIN}/sepet`,
          state: 'noResponse',
          error: 'timeout',
        }),
      ],
      notes: [{ code: 'deadlineReached', urls: [LONG_URL] }],
    }
  );
  await saveWeeklyAudits(runtime, site.id, [createAuditResult(), result]);
  return site;
}

function defineFindingScenario(name: string, check: AuditCheck, seed = seedLuna): Scenario {
  return defineScenario({
    name: `finding-${name}`,
    seed,
    url: (site) => `${url(site)}?check=${check}`,
  });
}

const startRun = ({ page, t }: StepContext<Site>) =>
  page.getByRole('button', { name: t('audit:run') }).click();

export const scenarios = [
  defineScenario({ name: 'loading', seed: seedLuna, url, pendingRead: AUDIT_HISTORY_SQL }),
  defineScenario({ name: 'first-run', seed: createLuna, url }),
  defineScenario({
    name: 'first-running',
    seed: createLuna,
    url,
    functionFaults: { auditSite: 'pending' },
    steps: startRun,
  }),
  defineScenario({ name: 'result', seed: seedLuna, url }),
  defineScenario({ name: 'all-passed', seed: seedAudited('trailnotes.example'), url }),
  defineScenario({ name: 'long-names', seed: seedWorstCase, url }),
  defineScenario({
    name: 'running',
    seed: seedLuna,
    url,
    functionFaults: { auditSite: 'pending' },
    steps: startRun,
  }),
  defineScenario({
    name: 'error',
    seed: seedLuna,
    url,
    functionFaults: { auditSite: 'siteBlocked' },
    steps: startRun,
  }),
  defineScenario({ name: 'offline', url, seed: createOfflineSeed(seedLuna) }),
  defineScenario({ name: 'read-only', tier: 'pro', url, seed: createReadOnlySeed(seedLuna) }),
  defineFindingScenario('description', 'meta'),
  defineFindingScenario('links', 'brokenLinks'),
  defineFindingScenario('images', 'alt'),
  defineFindingScenario('passed', 'headings'),
  defineFindingScenario('headings', 'headings', seedAudited('twoheadings.example')),
  defineFindingScenario('certificate', 'https', seedAudited('expired.example')),
  defineFindingScenario('several-issues', 'title', seedWorstCase),
  defineFindingScenario('platform-limit', 'robots', seedWorstCase),
  defineScenario({ name: 'pages', seed: seedLuna, url: pagesUrl }),
  defineScenario({
    name: 'pages-loading',
    seed: seedLuna,
    url: pagesUrl,
    pendingRead: AUDIT_HISTORY_SQL,
  }),
  defineScenario({ name: 'pages-empty', seed: createLuna, url: pagesUrl }),
  defineScenario({ name: 'pages-long-names', seed: seedWorstCase, url: pagesUrl }),
  defineScenario({
    name: 'page-sheet',
    seed: seedLuna,
    url: pagesUrl,
    steps: ({ page, t }) =>
      page.getByText(t('auditFixes:reasons.metaMissing.label')).first().click(),
  }),
  defineScenario({
    name: 'page-sheet-long-names',
    seed: seedWorstCase,
    url: pagesUrl,
    steps: ({ page }) => page.getByText('/koleksiyonlar').click(),
  }),
  defineScenario({
    name: 'page-sheet-passed',
    seed: seedLuna,
    url: pagesUrl,
    steps: ({ page }) => page.getByText('/pages/pottery-classes').click(),
  }),
];
