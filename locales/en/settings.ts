export default {
  title: 'Settings',
  general: 'General',
  connections: {
    title: 'Connections',
    none: 'No search engine yet',
    needsAttention: 'Needs reconnecting',
  },
  about: 'About',
  privacySummary: 'No tracking, no ads',
  notAffiliated:
    'Sitepano is independent. It is not affiliated with or endorsed by Google, Microsoft Bing or Yandex.',
  noRankingPromise: 'It shows how your site is doing, and promises no improvement in rankings.',
  version: 'Sitepano {{version}}',
} as const;
