import type { AuditFinding, AuditIssue } from '~/contracts/audit';
import { describeEvidence, getPageLabel } from '~/lib/audit/evidenceText';
import {
  isOnPageCheck,
  listOpenFindings,
  SEVERITY_TONES,
  sortFindings,
} from '~/lib/audit/findings';
import { describeIssue, summarizeFinding, summarizeFindings } from '~/lib/audit/findingText';
import { getFix } from '~/lib/audit/fixes';
import { describeSslCheck } from '~/lib/ssl/sslText';
import { splitBoldText } from '~/lib/text/splitBoldText';
import { getDisplayUrl } from '~/lib/urls/displayUrl';

import { renderScoreRing } from './graphics';
import { html, type Html } from './html';
import {
  renderCaption,
  renderChip,
  renderLabelled,
  renderSeverityMark,
  renderTable,
  type Blocks,
} from './parts';
import type { ReportContext } from './reportContext';

const MAX_EVIDENCE_COUNT = 5;

export function renderAudit(context: ReportContext): Blocks | null {
  const { data, t, i18n, language } = context;
  if (!data.auditRun) return null;
  const { score, findings, pages } = data.auditRun;
  const auditT = i18n.getFixedT(language, 'audit');

  const rows = sortFindings(findings).map((finding) => [
    html`<div class="row">
      ${renderSeverityMark(finding.severity)}<b class="check-name"
        >${auditT(`checks.${finding.check}.name`)}</b
      ><span class="muted grow">${summarizeFinding(auditT, finding)}</span>
    </div>`,
    renderChip(auditT(`severities.${finding.severity}`), SEVERITY_TONES[finding.severity]),
  ]);
  const summary = renderLabelled(
    renderScoreRing(score, 50),
    summarizeFindings(auditT, findings),
    t('audit.pageCount', { count: pages.length })
  );
  return [
    html`${summary}${renderTable([{ title: '' }, { title: '', width: 64 }], rows)}`,
    ...listOpenFindings(findings).flatMap((finding) =>
      finding.issues.map((issue) => renderIssue(context, finding, issue))
    ),
  ];
}

function renderIssue(context: ReportContext, { check }: AuditFinding, issue: AuditIssue): Html {
  const { data, t, i18n, language, formatter } = context;
  const auditT = i18n.getFixedT(language, 'audit');
  const { headline, why } = describeIssue(auditT, issue);
  const fix = getFix(auditT, issue.reason, data.site.platform);

  const evidenceLines = issue.evidence.slice(0, MAX_EVIDENCE_COUNT).map((evidence) => {
    const { url, detail, excerpts, sourceUrl } = describeEvidence(
      auditT,
      formatter,
      issue.reason,
      evidence
    );
    const label = isOnPageCheck(check) ? getPageLabel(auditT, url) : getDisplayUrl(url);
    const details = [detail, excerpts[0]].filter(Boolean).join(' · ');
    const source =
      sourceUrl && auditT('evidence.linkSource', { page: getPageLabel(auditT, sourceUrl) });
    return html`<div class="evidence">
      <p>${label}</p>
      ${renderCaption(details)}${renderCaption(source)}
    </div>`;
  });
  const omittedCount = issue.evidence.length - evidenceLines.length;
  const steps = fix.steps.map(
    (step) =>
      html`<li>
        ${splitBoldText(step).map(({ text, isBold }) => (isBold ? html`<b>${text}</b>` : text))}
      </li>`
  );

  return html`<div class="card">
    <h3>${headline}</h3>
    ${renderCaption(why)}
    <div class="row top block">
      <div class="grow">
        ${evidenceLines}${omittedCount > 0 && renderCaption(t('audit.more', { count: omittedCount }))}
      </div>
      <div class="card tinted grow">
        <b>${fix.title}</b>${fix.note && renderCaption(fix.note)}
        <ol>
          ${steps}
        </ol>
      </div>
    </div>
  </div>`;
}

export function renderSsl({ data, t, i18n, language, formatter }: ReportContext): Blocks | null {
  const { sslCheck, sslStatus } = data.checks;
  if (!sslCheck || !sslStatus) return null;
  const { title, message } = describeSslCheck(
    i18n.getFixedT(language, 'ssl'),
    sslCheck,
    data.nowMs
  );
  const { certExpiresAtMs } = sslCheck;
  const expiry =
    certExpiresAtMs !== null && t('ssl.expiry', { date: formatter.formatDate(certExpiresAtMs) });
  return [
    renderLabelled(renderSeverityMark(sslStatus.severity), title, html`${message} ${expiry}`),
  ];
}
