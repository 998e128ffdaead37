export default {
  title: 'Sync',
  switchLabel: 'Sync across devices',
  switchOff: 'Your data stays on this phone.',
  switchOn: 'Sites, keywords and settings',
  turnedOn: 'Sync is on',
  status: {
    upToDate: 'Up to date',
    syncedAt: 'Last synced {{time}}',
    syncing: 'Syncing…',
    connecting: 'Looking for changes',
    waiting_one: '{{count, integer}} change waiting',
    waiting_other: '{{count, integer}} changes waiting',
    offline: 'Offline',
    resumesOnline: 'Sync resumes when you’re back online.',
    signedOut: 'Sign in again',
    signedOutMessage: 'Your session ended. Your data is safe on this phone.',
  },
  failures: {
    unreachable: 'The server isn’t answering. Your changes are safe on this phone.',
    refused: 'The server refused this account. If it keeps happening, sign out and sign in again.',
    busy: 'The server is limiting requests for now. Your changes are safe on this phone.',
    unknown: 'Something unexpected stopped it. Your changes are safe on this phone.',
  },
  held: {
    needsPro: {
      title: 'Waiting for Pro',
      message:
        'New competitors and logos stay on this phone until you subscribe. The rest is synced.',
      action: 'See Pro',
    },
    unconfirmedPro: {
      title: 'Confirming your subscription',
      message:
        'New competitors and logos stay on this phone until the store confirms it. The rest is synced.',
    },
    tooLarge: {
      title: 'Too large to sync',
      message:
        'Changes to {{names}} stay on this phone. Remove some keywords or competitors to sync them.',
    },
    unreadable: {
      title: 'Update Sitepano',
      message:
        'This version can’t read some data saved by another device. It’s untouched, and the rest is synced.',
    },
  },
  intro: {
    headline: 'Your sites, on every device.',
    caption: 'Sync is optional and free. It needs an account.',
    stored: {
      title: 'Stored in your account',
      records: {
        title: 'Sites, keywords and competitors',
        message: 'As you entered and ordered them',
      },
      settings: { title: 'Report settings and language', message: 'Including your logo' },
      email: { title: 'Your e-mail address', message: 'Only to sign you in' },
    },
    local: {
      title: 'Kept only on this phone',
      secrets: {
        title: 'Search engine sign-ins and keys',
        message: 'You connect them on each device',
      },
      results: { title: 'Figures, audits and reports', message: 'Each device fetches its own' },
    },
    note: 'Requests for figures pass through our server, which keeps none of them. Pro follows your App Store or Google Play account, not this one, which may hold only its end date.',
    createAccount: 'Create account',
    signIn: 'I already have an account',
  },
} as const;
