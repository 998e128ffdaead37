/** What the Audit and Speed tabs say about a series of scores. */
export default {
  change: {
    sinceDay: '{{change}} since {{day}}',
    sinceLastRun: '{{change}} since last run',
    unchanged: 'Same score as before',
  },
  history: {
    title: 'Score history',
    runCount: 'Last {{count}} results',
    point: '{{day}} · Score {{score}}',
    summary: 'The score went from {{first}} to {{last}} over the last {{count}} results.',
  },
} as const;
