export default {
  run: 'Run audit',
  severities: { fail: 'Fail', warn: 'Warning', pass: 'Pass' },
  groups: { fail: 'Fix first', warn: 'Worth improving', pass: 'Passed' },
  changes: { new: 'New', fixed: 'Fixed' },
  checks: {
    title: {
      name: 'Page titles',
      question: 'Does each page have a clear title?',
      passed: 'Every page has a good title',
      about:
        'The title is the link people tap in search results. Each page checked has one, 10–60 characters long.',
    },
    meta: {
      name: 'Meta description',
      question: 'Is there text to show under your link?',
      passed: 'Every page has a description',
      about:
        'The description is the text under your link in search results. Each page checked has one, 50–160 characters long.',
    },
    headings: {
      name: 'Headings',
      question: 'Is there one main heading on each page?',
      passed: 'One main heading on every page',
      about:
        'The main heading (H1) tells search engines and screen readers what a page is about. Each page checked has exactly one.',
    },
    alt: {
      name: 'Image descriptions',
      question: 'Can search engines tell what images show?',
      passed: 'No image lacks a description',
      about:
        'Image search and screen readers rely on a short description (alt text). Images marked as decoration don’t need one.',
    },
    canonical: {
      name: 'Preferred address',
      question: 'Does each page name its canonical URL?',
      passed: 'Every page names its address',
      about:
        'One page can open at several addresses. Each page checked has a canonical tag that tells search engines which one to show.',
    },
    robots: {
      name: 'Search engine access',
      question: 'Does robots.txt let search engines in?',
      passed: 'Search engines are allowed in',
      about:
        'Your robots.txt file loads, and nothing tells Google, Bing or Yandex to skip the home page.',
    },
    sitemap: {
      name: 'Sitemap',
      question: 'Is there a list of your pages?',
      passed: 'Your sitemap works',
      about:
        'A sitemap lists your pages so that search engines find them all, including new ones. Yours loads and has entries.',
    },
    brokenLinks: {
      name: 'Broken links',
      question: 'Do the links between your pages work?',
      passed: 'No broken links found',
      about:
        'The audit follows up to 20 links within your site, starting from the home page. None of them ended in an error.',
    },
    https: {
      name: 'Secure connection',
      question: 'Do visitors always get HTTPS?',
      passed: 'Visitors always get HTTPS',
      about: 'The http:// address redirects to https://, and browsers trust the certificate.',
    },
  },
  firstRun: {
    title: 'Find out what to fix',
    message:
      'Sitepano reads your home page and up to {{count}} of its links, then shows you what to change, step by step.',
    checks: 'What it checks',
  },
  progress: {
    starting: 'Opening your site…',
    pages: 'Read {{completed}} of {{total}} pages',
    finishing: 'Finishing the checks…',
    hint: 'It carries on if you switch tabs.',
  },
  summary: {
    toFix_one: '1 thing to fix',
    toFix_other: '{{count}} things to fix',
    toImprove_one: '1 thing to improve',
    toImprove_other: '{{count}} things to improve',
    allPassed: 'All checks passed',
    pageCount_one: '1 page',
    pageCount_other: '{{count}} pages',
    severityCounts: 'Failed: {{fail}}. Warnings: {{warn}}. Passed: {{pass}}.',
  },
  finding: {
    moreIssues_one: '{{headline}}, and 1 more problem',
    moreIssues_other: '{{headline}}, and {{count}} more problems',
    worth: '{{severity}} · worth {{count}} points',
    problems: 'Problems found',
    affectedPages: 'Affected pages',
    showAll: 'Show all {{count}}',
    notListed: 'And {{count}} more, not listed here.',
    howToFix: 'How to fix it',
    howToFixIn: 'How to fix it in {{platform}}',
    checkedPages_one: '1 page checked.',
    checkedPages_other: '{{count}} pages checked.',
    checkedLinks_one: '1 link checked.',
    checkedLinks_other: '{{count, integer}} links checked.',
    checkedImages_one: '1 image checked.',
    checkedImages_other: '{{count, integer}} images checked.',
  },
  preview: {
    label: 'Search result preview',
    noTitle: 'Your title goes here ({{min}}–{{max}} characters)',
    noDescription: 'Your description goes here ({{min}}–{{max}} characters)',
  },
  evidence: {
    length_one: '1 character',
    length_other: '{{count, integer}} characters',
    count: '{{count, integer}} found:',
    noText: '(no text)',
    endsHead: 'The head ends at this element:',
    images: '{{missing, integer}} of {{total, integer}} without a description',
    linkText: 'Link text:',
    linkSource: 'The link is on: {{page}}',
    expiresAt: 'Certificate end date: {{date}}',
    status: 'HTTP {{status}}',
    errorStatus: 'Error {{status}}',
    fetchErrors: {
      hostNotFound: 'Domain not found',
      addressNotPublic: 'Not a public address',
      connectionRefused: 'Connection refused',
      connectionFailed: 'Connection dropped',
      timeout: 'No answer in time',
      redirectLoop: 'Endless redirect',
      invalidRedirect: 'Invalid redirect',
      invalidBody: 'Unreadable answer',
    },
  },
  notes: {
    title: 'Good to know',
    noindexPages_one:
      '1 page is hidden from search with “noindex”. That’s usually deliberate, so its content wasn’t checked.',
    noindexPages_other:
      '{{count}} pages are hidden from search with “noindex”. That’s usually deliberate, so their content wasn’t checked.',
    needsJavaScript_one:
      '1 page is filled in by scripts, which this audit doesn’t run. Google may see more of it.',
    needsJavaScript_other:
      '{{count}} pages are filled in by scripts, which this audit doesn’t run. Google may see more of them.',
    truncatedPages_one: '1 page is so large that only its beginning was checked.',
    truncatedPages_other: '{{count}} pages are so large that only their beginning was checked.',
    deadlineReached_one: 'The site was slow, so time ran out before 1 link was checked.',
    deadlineReached_other:
      'The site was slow, so time ran out before {{count}} links were checked.',
  },
  more: 'More',
  pages: {
    title: 'Page by page',
    subtitle: 'Every address the audit opened',
    needAttention_one: '1 page needs attention',
    needAttention_other: '{{count}} pages need attention',
    allFine: 'No page needs attention',
    homePage: 'Home page',
    open: 'Open page',
    inspect: 'Inspect',
    inspectNamed: 'Inspect {{page}}',
    noRunTitle: 'No audit yet',
    noRunMessage: 'Run an audit to see each of your pages here.',
    goToAudit: 'Go to Audit',
    states: {
      checked: 'No problems',
      noindex: 'Hidden from search, so not checked',
      notHtml: 'A file, not a page. The link works',
      redirectsAway: 'Redirects to an address outside the audit',
      broken: 'Doesn’t open',
      blocked: 'Bot protection stopped the check',
      noResponse: 'Not checked',
    },
  },
  share: {
    send: 'Send to developer',
    sendAll: 'Send all to developer',
    sendAllHint: 'Every problem, with its pages and steps',
    heading: 'SEO audit of {{domain}}',
    context: 'Score: {{score}}/100. Pages checked: {{count}}. Date: {{date}}.',
    request: 'Could you take a look at the following?',
    signature: 'Sent from Sitepano',
  },
} as const;
