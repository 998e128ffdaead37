export default {
  engineSwitch: { label: 'Search engine', all: 'All' },
  values: {
    clicks_one: '{{count, integer}} click',
    clicks_other: '{{count, integer}} clicks',
    impressions_one: '{{count, integer}} impression',
    impressions_other: '{{count, integer}} impressions',
    ctr: '{{value}} click rate',
    position: 'position\u00A0{{value}}',
    none: 'no data',
  },
  change: { new: 'new', points: '{{value}} pt' },
  headline: {
    allEngines: 'Search',
    thisWeek: 'this week',
    pastWeek: 'in the week of {{range}}',
    rise: '{{source}} sent you {{percent}} more visits {{week}}.',
    drop: '{{source}} sent you {{percent}} fewer visits {{week}}.',
    unchanged: '{{source}} sent you about as many visits {{week}} as the week before.',
    unchangedDetail: 'A change of {{percent}}.',
    visits_one: '{{source}} sent you {{count, integer}} visit {{week}}.',
    visits_other: '{{source}} sent you {{count, integer}} visits {{week}}.',
    noClicks: '{{source}} sent you no visits {{week}}.',
    seenOnly_one: 'Your site did appear in results once.',
    seenOnly_other: 'Your site did appear in results {{count, integer}} times.',
    neverSeen: 'Your site didn’t appear in results. New sites often take a few weeks.',
    noComparison: 'There’s no full week before it to compare with yet.',
    new: 'That’s new: the week before had none.',
    newWithinVariation: 'The week before had none. That’s within this site’s normal variation.',
    fewClicks:
      'The week before had {{previousClicks}}. That’s within this site’s normal variation.',
    withinVariation: 'That’s within this site’s normal variation.',
    drivers: {
      rise: {
        impressions: 'A real rise: you had more impressions.',
        position: 'A real rise: your position improved.',
        ctr: 'A real rise: your click rate went up.',
      },
      drop: {
        impressions: 'A real drop: you had fewer impressions.',
        position: 'A real drop: your position slipped.',
        ctr: 'A real drop: your click rate went down.',
      },
    },
    ranges: '{{current}} against {{previous}}',
    explain: 'How we read a change',
    explanation:
      'Visits go up and down by chance, most of all on small sites. We call a change real only when it is at least 5 clicks and so large that chance alone would cause it only about one week in 20.',
    lag: 'Search engines publish their figures about three days late, so “this week” is the last 7 complete days.',
  },
  loading: { title: 'Getting your figures…', caption: 'This takes a few seconds the first time.' },
  unavailable: { title: 'No figures yet.', caption: 'They appear here after the first update.' },
  notConnected: {
    title: 'See what search sends you.',
    caption: 'Speed, Audit and SSL already work without connecting.',
  },
  checks: {
    hasProblem: 'Your site has something to fix.',
    noProblem: 'No urgent problem so far.',
    audit: 'SEO audit score',
    speed: 'Speed score',
    notRun: 'Not run yet',
  },
  chart: {
    titles: {
      day: {
        clicks: 'Daily clicks',
        impressions: 'Daily impressions',
        ctr: 'Daily click rate',
        position: 'Daily position',
      },
      week: {
        clicks: 'Weekly clicks',
        impressions: 'Weekly impressions',
        ctr: 'Weekly click rate',
        position: 'Weekly position',
      },
    },
    periods: { month: '28 days', quarter: '3 months', year: '12 months' },
    days_one: '{{count}} day',
    days_other: '{{count}} days',
    chooseMetric: 'Chart shows',
    choosePeriod: 'Period',
    control: '{{label}}: {{value}}',
    summary: '{{title}}, {{range}}: {{total}}.',
    incomplete: 'Incomplete',
  },
  table: {
    title_one: 'Last day',
    title_other: 'Last {{count, integer}} days',
    before: 'Before',
    now: 'Now',
    change: 'Change',
    unavailable: 'Unavailable',
    littleData: 'Based on little data',
    explainHint: 'Explains this figure',
  },
  engines: {
    title: 'By search engine',
    description: 'Added up over the days they all have.',
    share: '{{percent}} of clicks',
    notCounted: 'Not counted in the total',
  },
  metrics: {
    clicks: {
      title: 'Clicks',
      summary: 'Visits from search results',
      explanation:
        'How many times someone clicked your site in the search results. Ads and direct visits aren’t counted, so your analytics will show a different number.',
      reading:
        'Clicks follow from two things: how often you appear, and how many of those people choose you.',
    },
    impressions: {
      title: 'Impressions',
      summary: 'How often you appeared in results',
      explanation:
        'How many times a link to your site was on a page of results that someone opened, whether or not they clicked it.',
      reading: 'Impressions move with the seasons, and with the number of searches you appear for.',
    },
    ctr: {
      title: 'Click rate (CTR)',
      summary: 'Clicks divided by impressions',
      explanation:
        'The share of impressions that became a click. At 3%, three in a hundred people who were shown your site visited it.',
      reading:
        'It depends most on your position, then on your title and description. Changes are in points: from 2.4% to 2.7% is +0.3 pt.',
    },
    position: {
      title: 'Average position',
      summary: 'Where you appear; lower is better',
      explanation:
        'Where your site stood in the results, on average. 1 is the top, and 1 to 10 is usually the first page, so a lower number is better. Days with more impressions count for more.',
      reading:
        'It can get worse for a good reason: appearing far down for new searches makes the average worse. Under 20 impressions it is based on little data. Bing gives no daily position.',
    },
  },
  stale: {
    title: '{{engine}} is disconnected',
    message: 'These figures are kept, but no longer updated.',
    action: 'Connect again',
  },
  engineError: '{{engine}}: {{error}}',
  chooseProperty: 'Choose another property',
  status: {
    title: 'This site',
    ssl: 'SSL and availability',
    connections: 'Connections',
    noLink: 'No search engine linked',
  },
  nextActions: {
    title: 'Do this next',
    availability: 'See what it means and how to fix it',
    indexingBlocked: {
      title: 'Let search engines index your site',
      subtitle: 'The last audit found your home page blocked',
    },
    trafficDrop: {
      title: 'Look into the {{percent}} drop',
      subtitle: 'It’s more than this site’s normal variation',
    },
    failedChecks_one: 'Fix {{count}} failed audit check',
    failedChecks_other: 'Fix {{count}} failed audit checks',
    poorSpeed: { title: 'Speed up your home page', subtitle: 'It scored {{score}} out of 100' },
    opportunity: {
      title: 'Take a look at “{{query}}”',
      subtitle: 'You already appear at position {{position}}',
    },
    firstAudit: {
      title: 'Run your first audit',
      subtitle: 'Nine checks of what search engines see',
    },
    firstSpeedTest: { title: 'Test your site’s speed', subtitle: 'See how long visitors wait' },
    allClear: {
      title: 'Nothing urgent',
      subtitle: 'The latest checks found nothing that needs you now',
    },
  },
} as const;
