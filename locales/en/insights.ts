export default {
  winnersAndLosers: {
    title: 'Winners and losers',
    description: 'Google clicks, {{range}} against the 28 days before',
    none: 'No change in clicks to show yet.',
    failed: 'These couldn’t be loaded',
    seeAll: 'See the full lists',
    seeAllHint: 'New and lost, countries and devices',
  },
  breakdownTitle: 'Google in detail',
  comparedRanges: '{{current}} against {{previous}}',
  before: 'Before: {{value}}',
  dimensionLabel: 'List',
  dimensions: {
    query: 'Queries',
    page: 'Pages',
    country: 'Countries',
    device: 'Devices',
  },
  headlines: {
    query: 'What people search for',
    page: 'Where people land',
    country: 'Where people are',
    device: 'Which devices people use',
    week: 'What changed this week',
  },
  counts: {
    query_one: '{{count, integer}} query',
    query_other: '{{count, integer}} queries',
    page_one: '{{count, integer}} page',
    page_other: '{{count, integer}} pages',
    country_one: '{{count, integer}} country',
    country_other: '{{count, integer}} countries',
    device_one: '{{count, integer}} device',
    device_other: '{{count, integer}} devices',
  },
  search: {
    query: 'Search queries',
    page: 'Search pages',
    country: 'Search countries',
    noMatch: 'Nothing in this list matches.',
  },
  viewLabel: 'Show',
  views: {
    all: {
      title: 'Most clicks',
      rule: 'Everything that appeared in this period.',
      empty: 'Google showed nothing from this site in this period.',
    },
    winners: {
      title: 'Winners',
      rule: 'More clicks than before, largest gain first.',
      empty: 'Nothing gained clicks.',
    },
    losers: {
      title: 'Losers',
      rule: 'Fewer clicks than before, largest loss first.',
      empty: 'Nothing lost clicks.',
    },
    new: {
      title: 'New',
      rule: 'Has clicks now, and didn’t appear in the period before.',
      empty: 'Nothing new brought clicks.',
    },
    lost: {
      title: 'Lost',
      rule: 'Had clicks before, and no longer appears.',
      empty: 'Nothing dropped out.',
    },
  },
  status: {
    new: 'new',
    lost: 'no longer shown',
  },
  notes: {
    hiddenQueries:
      'Google hides rare queries for privacy, so these rows add up to less than your total.',
    truncated:
      'Google lists only this site’s top rows, so one that’s missing isn’t counted as new or lost. Search to reach the rest.',
    storedOnly:
      'These are the first rows, saved on this phone. The rest need the internet and a working Google connection.',
  },
  devices: {
    MOBILE: 'Mobile',
    DESKTOP: 'Desktop',
    TABLET: 'Tablet',
  },
  unknownCountry: 'Unknown region',
  homePage: 'Home page',
  trackThis: 'Track this keyword',
  tracked: 'Tracked in Keywords',
  inspectThis: 'Inspect this page',
  needsGoogle: {
    title: 'This comes from Google',
    message: 'Link this site to Search Console to see its queries and pages.',
  },
  opportunities: {
    title: 'Opportunities',
    headline_zero: 'Nothing stands out',
    headline_one: '{{count, integer}} search worth a look',
    headline_other: '{{count, integer}} searches worth a look',
    caption: 'Google · {{range}}',
    estimate: {
      title: 'These are estimates',
      message: 'They show where effort may pay off, and promise no better ranking.',
    },
    empty: {
      title: 'No untracked opportunity',
      message: 'New ones appear here as Google shows your site for more searches.',
    },
    nearFirstPage: {
      title: 'Close to the first page',
      summary: 'People already see you for these searches. An estimate.',
      advice: 'Answer the search more fully on its page, and link to that page from your others.',
      row: 'Position {{position}} · {{impressions}} impressions',
    },
    rarelyClicked: {
      title: 'Seen but rarely clicked',
      summary: 'Far fewer clicks than this position usually gets. An estimate.',
      advice: 'Rewrite the page’s title and description so that they answer the search.',
      row: 'Position {{position}} · {{clickRate}} of {{impressions}} clicked',
    },
    track: 'Track {{query}}',
    seeAll: 'See all and what to do',
    rules:
      'Close to the first page means a position above 10 and up to 20, with at least 20 impressions. Rarely clicked means a first-page position that would usually bring at least 5 clicks, and brought under half of them.',
  },
} as const;
