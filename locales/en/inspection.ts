const REQUEST_INDEXING = 'Open the page in Search Console and choose **Request indexing**.';

/** Each line of `steps` is one step. */
export default {
  hero: {
    question: 'Is your page on Google?',
    caption: 'See what Google knows about any of your pages.',
    allIndexed_one: 'The page you checked is on Google.',
    allIndexed_other: 'All {{count, integer}} pages you checked are on Google.',
    noneIndexed_one: 'The page you checked isn’t on Google.',
    noneIndexed_other: 'None of the {{count, integer}} pages you checked is on Google.',
    someIndexed_one: '{{count, integer}} of {{total}} pages you checked is on Google.',
    someIndexed_other: '{{count, integer}} of {{total}} pages you checked are on Google.',
  },
  form: {
    label: 'Page address or path',
    placeholder: '/about',
    hint: 'Any page in {{property}}',
    clear: 'Clear the address',
    submit: 'Inspect page',
  },
  problems: {
    empty: 'Enter a page’s address, or a path such as /about.',
    invalid: 'That isn’t a web address. Copy it from your browser’s address bar.',
    severalUrls: 'Enter one address at a time.',
    unsupportedScheme: 'Only addresses that start with http or https can be inspected.',
    tooLong: 'That address is too long to inspect.',
    outsideDomain: 'That page is on another site. Use {{property}} or one of its subdomains.',
    outsideHost:
      'The linked property covers only {{property}}. Google treats each subdomain, even www, as a separate property.',
    outsideScheme:
      'The linked property covers only {{property}}. Google treats http and https as separate properties.',
    outsidePath: 'The linked property covers only pages under {{property}}',
  },
  noGoogle: {
    title: 'Only Google can tell',
    message: 'Link this site to Search Console to see whether a page is indexed and, if not, why.',
  },
  dailyQuota:
    'Google allows 2,000 inspections a day for each property, and limits how fast they come. If waiting a minute doesn’t help, try tomorrow.',
  homePage: 'Home page',
  history: 'Checked pages',
  suggestions: {
    title: 'Worth checking',
    description: 'Your home page, and pages from your latest audit.',
  },
  sheet: {
    running: 'Asking Google…',
    failed: 'No answer this time',
    inspectAgain: 'Inspect again',
  },
  outcomes: {
    indexed: 'Indexed',
    elsewhere: 'Under another address',
    excluded: 'Not indexed',
    error: 'Error',
    unknown: 'No verdict',
  },
  facts: {
    coverage: 'Index status',
    lastCrawl: 'Google’s last visit',
    neverCrawled: 'Never crawled',
    crawlers: { mobile: 'as a phone', desktop: 'as a computer' },
  },
  canonical: {
    google: 'Google’s preferred address (canonical)',
    declared: 'The page’s preferred address',
    none: 'None',
    match: 'They match',
    mismatch: 'They differ',
    explanations: {
      different:
        'Google takes your canonical tag as a hint. It found the other address a better fit for this content, and shows that one in results.',
      undeclared: 'The page has no canonical tag, so Google picked an address by itself.',
      unselected: 'Google chooses a preferred address only for content that it indexes.',
    },
  },
  nextSteps: 'What to do next',
  openSearchConsole: 'Open in Search Console',
  earlierResults: 'Earlier results',
  diagnoses: {
    indexed: {
      label: 'On Google',
      title: 'This page is on Google',
      explanation:
        'It can appear in search results. Being indexed doesn’t decide how high it ranks.',
      steps:
        'There is nothing to fix. If you changed the page since Google’s last visit, open it in Search Console and choose **Request indexing**.',
    },
    indexedButBlocked: {
      label: 'On Google, but blocked',
      title: 'On Google, but Google can’t read it',
      explanation:
        'Your robots.txt file keeps Google out, so the page may be listed without a description.',
      steps:
        'To show the page properly, remove its **Disallow** rule from robots.txt.\nTo hide it instead, remove that rule and add a **noindex** tag.',
    },
    alternate: {
      label: 'Points to another address',
      title: 'Google uses another address',
      explanation:
        'This address redirects or points to the preferred one below, and Google follows that. This is usually what you want.',
      steps:
        'Inspect the preferred address to see whether it is indexed.\nUse the preferred address in your own links and sitemap.',
    },
    duplicate: {
      label: 'Seen as a duplicate',
      title: 'Google sees this as a copy',
      explanation: 'It found the same content at another address and prefers that one.',
      steps:
        'Open the address Google chose and compare the two pages.\nIf they are the same, redirect this one or point its **canonical** tag there.\nIf both should appear, make their content clearly different.',
    },
    blockedByRobotsTxt: {
      label: 'Blocked by robots.txt',
      title: 'Your site keeps Google out',
      explanation:
        'A rule in robots.txt stops Google from reading this page. That is normal for carts and account pages.',
      steps: `If people should find this page, remove its **Disallow** rule from robots.txt.\n${REQUEST_INDEXING}`,
    },
    blockedByNoindex: {
      label: 'Hidden by noindex',
      title: 'This page asks to stay hidden',
      explanation: 'It carries a noindex instruction, so Google leaves it out of search results.',
      steps: `If people should find it, turn off the page’s “hide from search engines” setting, or remove **noindex**.\n${REQUEST_INDEXING}`,
    },
    neverCrawled: {
      label: 'Not visited yet',
      title: 'Google hasn’t visited this page',
      explanation: 'New pages can take days or weeks to be found, longer if nothing links to them.',
      steps: `Check the spelling, including www and a slash at the end.\nLink to the page from your menu or another page, and add it to your sitemap.\n${REQUEST_INDEXING}`,
    },
    notSelected: {
      label: 'Visited, not indexed',
      title: 'Google visited but didn’t add it',
      explanation:
        'Google may leave out pages that redirect, say little or resemble others. It can still add this one later.',
      steps:
        'Open the page and check that it doesn’t redirect.\nGive it useful content of its own, and link to it from related pages.\nInspect it again in a week or two.',
    },
    notFound: {
      label: 'Page not found',
      title: 'Google found no page here',
      explanation: 'The address answered “not found” (404) on Google’s last visit.',
      steps:
        'If the page moved, add a **301 redirect** to its new address.\nIf you removed it on purpose, remove the links to it too.',
    },
    softNotFound: {
      label: 'Looks empty',
      title: 'This page looks empty to Google',
      explanation: 'It loads, but reads like an error page or has almost no content (a soft 404).',
      steps:
        'If the page should exist, add its content and check that it shows on a phone.\nIf it is gone, redirect it or let it answer **404**.',
    },
    accessDenied: {
      label: 'Access refused',
      title: 'Your site turned Google away',
      explanation: 'The page asked for a sign-in or refused Google’s request.',
      steps: `If the page is meant to be private, there is nothing to fix.\nOtherwise open it in a private window, and remove any password that it asks for.\nAsk your host whether a firewall blocks **Googlebot**.\n${REQUEST_INDEXING}`,
    },
    serverError: {
      label: 'Server error',
      title: 'Your server gave Google an error',
      explanation: 'The page answered with a server error (5xx). It may have been temporary.',
      steps: `Open the page to see whether it works now.\nIf it doesn’t, give your host the address and the time of Google’s last visit.\n${REQUEST_INDEXING}`,
    },
    redirectError: {
      label: 'Broken redirect',
      title: 'The redirect leads nowhere',
      explanation: 'Google met a redirect that loops, goes on too long or has a bad address.',
      steps: `Redirect this address straight to the final page, in one step.\n${REQUEST_INDEXING}`,
    },
    crawlError: {
      label: 'Couldn’t be indexed',
      title: 'Google couldn’t index this page',
      explanation: 'Google reports an error without a cause that you can fix directly.',
      steps:
        'Open the page to check that it loads.\nOpen it in Search Console and choose **Test live URL** for details.',
    },
    unknown: {
      label: 'No verdict',
      title: 'Google gave no verdict',
      explanation: 'Its answer didn’t say whether this page is indexed.',
      steps: 'Inspect it again later.\nIf nothing changes, look the page up in Search Console.',
    },
  },
} as const;
