import { listLargestImprovements } from './improvements';

function listImprovements(audits, group = 'insights') {
  return listLargestImprovements(
    Object.keys(audits).map((id) => ({ id, group })),
    audits
  );
}

const listAuditIds = (audits) => listImprovements(audits).map(({ auditId }) => auditId);
const createAudit = (metricSavings, details?) => ({ score: 0, metricSavings, details });

it('keeps the three largest savings, largest first', () => {
  const audits = {
    small: createAudit({ LCP: 100 }),
    largest: createAudit({ TBT: 900 }),
    medium: createAudit({ FCP: 300 }),
    large: createAudit({ LCP: 600 }),
  };
  expect(listAuditIds(audits)).toEqual(['largest', 'large', 'medium']);
});

it('ranks a large layout shift above a small time saving', () => {
  const audits = { time: createAudit({ LCP: 300 }), shift: createAudit({ CLS: 0.2 }) };
  expect(listAuditIds(audits)).toEqual(['shift', 'time']);
});

it('ranks audits that save no time by their bytes', () => {
  const audits = {
    diagnostic: createAudit({ LCP: 0 }, { overallSavingsBytes: 1000 }),
    insight: createAudit({ LCP: 0 }, { debugData: { wastedBytes: 5000 } }),
  };
  expect(listImprovements(audits)).toEqual([
    { auditId: 'insight', metricSavings: null, byteSavings: 5000 },
    { auditId: 'diagnostic', metricSavings: null, byteSavings: 1000 },
  ]);
});

it('names the metric that gains most', () => {
  const [improvement] = listImprovements({ audit: createAudit({ LCP: 150, FCP: 450 }) });
  expect(improvement.metricSavings).toEqual({ metric: 'fcp', value: 450 });
});

it.each([
  ['passed', { score: 1, metricSavings: { LCP: 500 } }],
  ['does not apply', { score: null, metricSavings: { LCP: 500 } }],
  ['saves nothing', createAudit({ LCP: 0 })],
])('omits an audit that %s', (_, audit) => {
  expect(listImprovements({ audit })).toEqual([]);
});

it('omits hidden audits, which repeat a visible one', () => {
  expect(listImprovements({ redirects: createAudit({ LCP: 800 }) }, 'hidden')).toEqual([]);
});
