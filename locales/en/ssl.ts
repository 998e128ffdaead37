export default {
  badgeLabel: 'SSL and availability: {{status}}',
  unchecked: {
    badge: 'SSL –',
    title: 'Not checked yet',
    message:
      'Sitepano checks the certificate, and whether the site responds, when you open the app while online.',
  },
  checking: { badge: 'SSL…', title: 'Checking the site' },
  badges: {
    valid: 'SSL',
    expiring_one: 'SSL {{count}} day',
    expiring_other: 'SSL {{count}} days',
    wasExpiring: 'SSL unknown',
    expired: 'SSL expired',
    notYetValid: 'SSL invalid',
    selfSigned: 'SSL invalid',
    wrongHost: 'SSL invalid',
    untrusted: 'SSL invalid',
    incompleteChain: 'SSL incomplete',
    noHttps: 'No SSL',
    errorStatus: 'Site error',
    unreachable: 'Unreachable',
  },
  titles: {
    valid: 'The site is up and secure',
    expiring_one: 'The certificate expires within a day',
    expiring_other: 'The certificate expires in {{count}}\u00A0days',
    wasExpiring: 'The certificate was about to expire',
    expired: 'The certificate has expired',
    notYetValid: 'The certificate isn’t valid yet',
    selfSigned: 'The certificate is self-signed',
    wrongHost: 'The certificate is for another domain',
    untrusted: 'Browsers don’t trust the certificate',
    incompleteChain: 'The certificate is only partly installed',
    noHttps: 'The site has no certificate',
    errorStatus: 'The site answers with an error',
    unreachable: 'The site didn’t respond',
  },
  messages: {
    valid:
      'Its SSL certificate encrypts what visitors send and lets browsers open it without a warning.',
    expiring:
      'Once it expires, browsers show visitors a full-page warning. Automatic renewal normally runs earlier than this, so it may have failed.',
    wasExpiring:
      'The last check is over a week old. The certificate may have been renewed since, or have expired.',
    expired: 'Browsers show visitors a full-page warning instead of your site.',
    notYetValid:
      'Its start date is in the future. Until then, browsers show visitors a full-page warning.',
    selfSigned:
      'No authority that browsers know has issued it, so visitors get a full-page warning.',
    wrongHost: 'It doesn’t cover this address, so visitors get a full-page warning.',
    untrusted: 'It couldn’t be verified, so visitors get a full-page warning.',
    incompleteChain:
      'The server leaves out an intermediate certificate. Most browsers cope, but some apps and older phones refuse to connect.',
    noHttps: 'It only opens over http://, so browsers mark it “Not secure”.',
    errorStatus:
      'The certificate is fine, but the home page returned an error. Maintenance mode and bot protection can look the same.',
  },
  unreachableMessages: {
    hostNotFound:
      'The domain doesn’t lead to any server. It may be misspelled or expired, or its DNS records may be missing.',
    addressNotPublic:
      'The domain points to a private network, which can’t be reached from the internet.',
    connectionRefused: 'The server refused the connection. It may be switched off or restarting.',
    connectionFailed: 'The connection broke before the server answered.',
    timeout: 'The server took too long to answer. It may be down or overloaded.',
    redirectLoop: 'The home page redirects in a circle and never loads.',
    invalidRedirect: 'The home page redirects to an address that doesn’t work.',
    invalidBody: 'The server sent an answer that browsers can’t read.',
  },
  availabilitySteps: {
    domain: [
      'Check the spelling of the domain in Sitepano.',
      'Sign in where you bought the domain and check that it hasn’t expired.',
      'In its **DNS** settings, check that the **A** or **CNAME** record matches what your host or site builder asks for.',
    ],
    server: [
      'Open the site in your browser. If the home page shows, the problem was brief or a firewall stopped our check.',
      'If it doesn’t, look at your host’s status page and check that your plan is paid.',
      'Still down? Contact your host’s support and tell them the time of this check.',
    ],
  },
  whatToDo: 'What to do',
  facts: {
    domain: 'Domain',
    response: 'Home page',
    responded: 'Responded (HTTP {{status}})',
    validUntil: 'Certificate valid until',
    expiredOn: 'Certificate expired on',
    issuer: 'Issued by',
    checkedAt: 'Last checked',
  },
  schedule:
    'Checked when you open the app, at most once an hour. Sitepano doesn’t watch the site in the background.',
  notices: {
    offline: 'Your phone is offline. Connect to the internet to check again.',
    readOnly: 'This site is read-only, so it isn’t checked. Pro turns checks back on.',
    failed: '{{cause}}. The check didn’t run, so this doesn’t mean your site is down.',
  },
  checkNow: 'Check now',
} as const;
