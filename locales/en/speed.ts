export default {
  strategy: { label: 'Test device', mobile: 'Mobile', desktop: 'Desktop' },
  rating: { good: 'Good', needsWork: 'Needs work', poor: 'Poor' },
  notMeasured: 'Not measured',
  exactMilliseconds: '{{value, integer}}\u00A0ms',
  run: {
    start: 'Run speed test',
    running: 'Testing your home page…',
    runningHint: 'This can take a minute. It carries on if you switch tabs.',
    overdueHint: 'Still going. Slow pages can take up to two minutes.',
    elapsed: '{{count, integer}}\u00A0s so far',
  },
  empty: {
    title: { mobile: 'How fast is it on a phone?', desktop: 'How fast is it on a computer?' },
    message: 'Google PageSpeed loads your home page, scores it and lists what slows it down.',
  },
  score: {
    label: 'Performance score',
    verdict: { good: 'Fast', needsWork: 'A little slow', poor: 'Slow' },
    none: 'PageSpeed couldn’t measure everything it needs for a score.',
    explanation:
      'Google combines the five lab measurements into one score. Blocked time counts for 30%, main content and layout shifts for 25% each, and the other two for 10% each.',
    variance:
      'A few points up or down between runs is normal. A higher score doesn’t guarantee a higher ranking.',
  },
  lab: {
    title: 'Lab test',
    caption: {
      mobile: 'One visit on a mid-range phone with slow 4G',
      desktop: 'One visit on a computer with a wired connection',
    },
    desktopNote:
      'Google scores desktop more strictly than these limits, so the score can be lower than the colours suggest.',
  },
  field: {
    title: 'Real visitors',
    caption: '28 days · 75th percentile',
    period: '{{range}} · 75th percentile',
    insufficient: 'Not enough real-user data',
    insufficientHint: 'Chrome reports these figures only for sites with enough visits.',
    failed: 'Real-user data couldn’t be loaded',
    failedHint: 'The lab results are complete. Run the test again to get these figures too.',
    noData: 'No data',
    verdict: {
      good: 'Most visitors have a good experience.',
      needsWork: 'Some visitors notice the site lagging.',
      poor: 'Many visitors have a poor experience.',
    },
    note: 'Measured on real Chrome visits to the whole site over 28 days. Three in four visits did this well or better.',
  },
  metric: {
    lcp: {
      name: 'Main content',
      acronym: 'LCP',
      fullName: 'Largest Contentful Paint',
      sentence: 'Main content takes {{value}} to appear.',
      explanation:
        'How long a visitor waits for the largest image or block of text. This is when the page starts to feel loaded.',
      advice: 'Make the top image smaller, and load it before anything else.',
    },
    cls: {
      name: 'Layout shifts',
      acronym: 'CLS',
      fullName: 'Cumulative Layout Shift',
      sentence: {
        good: 'The page holds still while it loads.',
        needsWork: 'The page moves a little while it loads.',
        poor: 'The page jumps around while it loads.',
      },
      explanation:
        'How much the page moves by itself while it loads. When it jumps, people lose their place or tap the wrong thing. Zero means nothing moved.',
      advice: 'Reserve space for images, ads and banners before they load.',
    },
    fcp: {
      name: 'First content',
      acronym: 'FCP',
      fullName: 'First Contentful Paint',
      sentence: 'The screen stays blank for {{value}}.',
      explanation: 'How long the screen stays blank before the first text or image appears.',
      advice: 'Turn on caching at your host, and load fewer fonts and style files up front.',
    },
    tbt: {
      name: 'Blocked time',
      acronym: 'TBT',
      fullName: 'Total Blocking Time',
      sentence: 'The page ignores taps for {{value}} while loading.',
      goodSentence: 'The page stays responsive while it loads.',
      explanation:
        'How long scripts keep the page too busy to react while it loads. It is a lab estimate; only real visitors can show the actual response time (INP).',
      advice: 'Remove apps, plugins and tracking scripts that you no longer use.',
    },
    speedIndex: {
      name: 'Visual progress',
      acronym: 'Speed Index',
      fullName: 'Speed Index',
      sentence: 'The screen takes about {{value}} to fill in.',
      explanation: 'How quickly the visible part of the page fills in, from blank to complete.',
      advice: 'Load what is at the top of the page first, and leave the rest for later.',
    },
    inp: {
      name: 'Response to taps',
      acronym: 'INP',
      fullName: 'Interaction to Next Paint',
      sentence: 'The page takes {{value}} to react to a tap.',
      explanation:
        'How long the page takes to react to a tap, click or key press. It needs real visitors, because a lab test never touches the page.',
      advice: 'Remove scripts that you don’t need, especially chat, ad and tracking widgets.',
    },
  },
  sheet: {
    upTo: 'Up to {{value}}',
    between: '{{from}} to {{to}}',
    over: 'Over {{value}}',
    advice: 'What usually helps',
    hint: 'Explains this measurement',
  },
  improvements: {
    title: 'Biggest improvements',
    caption: 'Savings are PageSpeed’s estimates.',
    none: 'PageSpeed found nothing that would save time.',
    savings: {
      time: 'Saves about {{value}}',
      cls: 'Cuts layout shifts by {{value}}',
      bytes: '{{value}} lighter',
    },
    openReport: 'See the files in PageSpeed',
  },
  /** Keyed by Lighthouse audit id. */
  audit: {
    'image-delivery-insight': {
      title: 'Make images lighter',
      advice:
        'Some images are far bigger than they need to be. Resize them before uploading, and save them as WebP or AVIF.',
    },
    'render-blocking-insight': {
      title: 'Show the page before loading extras',
      advice:
        'The browser waits for some style and script files before it shows anything. Delay the ones that the top of the page doesn’t need.',
    },
    'cache-insight': {
      title: 'Let browsers keep your files',
      advice:
        'Returning visitors download the same files again. Give images, fonts and scripts a long cache lifetime at your host or CDN.',
    },
    'document-latency-insight': {
      title: 'Speed up the server’s first reply',
      advice:
        'The page itself arrives late. Turn on page caching and compression at your host, and avoid redirects on the way to it.',
    },
    'unused-javascript': {
      title: 'Remove unused scripts',
      advice:
        'The page downloads JavaScript that it never runs. Uninstall apps, plugins and tags that you no longer use.',
    },
    'legacy-javascript-insight': {
      title: 'Drop code for very old browsers',
      advice:
        'Some JavaScript is there only for browsers that almost nobody uses. Update your theme and plugins, or ask a developer to rebuild it.',
    },
    'duplicated-javascript-insight': {
      title: 'Stop loading scripts twice',
      advice:
        'The same JavaScript arrives more than once, often from plugins that do the same job. Keep one of them.',
    },
    'bootup-time': {
      title: 'Run less JavaScript',
      advice:
        'Scripts keep the page too busy to react. Remove sliders and widgets that you don’t need, and load the rest after the page appears.',
    },
    'mainthread-work-breakdown': {
      title: 'Give the browser less work',
      advice:
        'The page takes a long time to lay out and draw. Use fewer sections, animations and effects on the home page.',
    },
    'unused-css-rules': {
      title: 'Remove unused styles',
      advice:
        'The page downloads CSS that it doesn’t use, often from a theme or page builder. Switch off the features that you don’t need.',
    },
    'unminified-css': {
      title: 'Shrink style files',
      advice:
        'Some CSS files still contain spaces and comments. Turn on minification in your platform, caching plugin or CDN.',
    },
    'unminified-javascript': {
      title: 'Shrink script files',
      advice:
        'Some JavaScript files still contain spaces and comments. Turn on minification in your platform, caching plugin or CDN.',
    },
    'lcp-discovery-insight': {
      title: 'Load the top image first',
      advice:
        'The browser finds the most important image late. Don’t lazy-load it, and give it a high loading priority.',
    },
    'cls-culprits-insight': {
      title: 'Stop the page from jumping',
      advice:
        'Content moves when something loads above it. Reserve space for ads, banners and embedded videos.',
    },
    'unsized-images': {
      title: 'Reserve space for images',
      advice:
        'Some images have no width and height, so the page moves when they arrive. Set both on every image.',
    },
    'font-display-insight': {
      title: 'Show text while fonts load',
      advice:
        'Text stays invisible until its font arrives. Use fewer web fonts, and set their font-display to swap.',
    },
    'network-dependency-tree-insight': {
      title: 'Shorten chains of downloads',
      advice:
        'Some files are requested only after other files have arrived. Preload the important ones, and remove the rest.',
    },
    'modern-http-insight': {
      title: 'Use a modern connection',
      advice: 'Files are served over HTTP/1.1. Ask your host to turn on HTTP/2 or HTTP/3.',
    },
    'third-parties-insight': {
      title: 'Cut back on outside services',
      advice:
        'Chat, ad, video and tracking services slow the page down. Remove those that you don’t need, and delay the others.',
    },
  },
  unknownAudit: {
    title: {
      lcp: 'Show the main content sooner',
      fcp: 'Show the first content sooner',
      tbt: 'Keep the page responsive',
      cls: 'Keep the layout steady',
      speedIndex: 'Fill the screen sooner',
      bytes: 'Download less',
    },
    advice: 'PageSpeed found another way to speed up this page. Its full report has the details.',
  },
} as const;
