import type { AccountErrorCode } from '~/lib/account/accountErrors';

export default {
  title: 'Account',
  signedInAs: 'Signed in as',
  whatIsStored: 'What sync stores',
  fields: {
    email: 'E-mail',
    password: 'Password',
    passwordHint: 'At least {{minLength}} characters',
    showPassword: 'Show password',
    hidePassword: 'Hide password',
  },
  fieldErrors: {
    emailMissing: 'Enter your e-mail address.',
    emailInvalid: 'That doesn’t look like an e-mail address.',
    passwordMissing: 'Enter your password.',
    passwordTooShort: 'Use at least {{minLength}} characters.',
  },
  errors: {
    invalidEmail: {
      title: 'That address isn’t valid',
      message: 'Check the e-mail address for typos.',
    },
    emailInUse: {
      title: 'This address already has an account',
      message: 'Sign in with it, or use another address.',
    },
    weakPassword: {
      title: 'That password is too easy to guess',
      message: 'Choose a longer one, with letters, digits and symbols.',
    },
    wrongCredentials: {
      title: 'Wrong e-mail or password',
      message: 'Check what you typed, or reset your password.',
    },
    accountDisabled: {
      title: 'This account is disabled',
      message: 'It can’t be used to sign in. Your data on this phone is safe.',
    },
    tooManyAttempts: { title: 'Too many attempts', message: 'Wait a few minutes and try again.' },
    sessionEnded: {
      title: 'Your session ended',
      message: 'Try again, or sign in again in Settings.',
    },
    network: { title: 'Can’t reach the server', message: 'Check your connection and try again.' },
    unavailable: {
      title: 'Accounts aren’t available right now',
      message: 'The problem is on our side. Try again later.',
    },
    unknown: { title: 'That didn’t work', message: 'Your data on this phone is safe. Try again.' },
  } satisfies Record<AccountErrorCode, { title: string; message: string }>,
  create: {
    title: 'Create account',
    headline: 'One account for all your devices.',
    caption: 'The sites on this phone come with you.',
    submit: 'Create account and sync',
  },
  signIn: {
    title: 'Sign in',
    headline: 'Welcome back.',
    caption: 'The sites on this phone join the ones in your account.',
    submit: 'Sign in and sync',
  },
  reset: {
    link: 'Forgot your password?',
    title: 'Reset password',
    headline: 'We’ll e-mail you a link.',
    caption: 'It lets you choose a new password.',
    submit: 'Send the link',
    sentTitle: 'Check your inbox',
    sentMessage: 'If {{email}} has an account, a link is on its way. Look in your spam folder too.',
  },
  merge: {
    title: 'Different account',
    headline: 'Add this phone’s data to this account?',
    caption: 'This phone last synced with another account.',
    destination: 'Will be copied to',
    moreSites_one: 'and {{count, integer}} more site',
    moreSites_other: 'and {{count, integer}} more sites',
    logo: 'Report logo',
    note: 'Keywords, competitors and report settings come along. A site that is already there is merged, and the other account keeps its own copy.',
    alternative:
      'To keep the accounts apart, cancel, erase the data on this phone in Settings, then sign in.',
    confirm: 'Add and sync',
    cancel: 'Cancel and sign out',
  },
  signOut: {
    action: 'Sign out',
    subtitle: 'Your data stays on this phone.',
    title: 'Sign out?',
    message: 'Sync stops. Your sites stay on this phone and in your account.',
    done: 'Signed out',
  },
  unsyncedChanges_one: '{{count, integer}} change hasn’t reached your account yet.',
  unsyncedChanges_other: '{{count, integer}} changes haven’t reached your account yet.',
  delete: {
    title: 'Delete account',
    subtitle: 'Removes everything from the server.',
    headline: 'This can’t be undone.',
    server: {
      title: 'Your account is deleted',
      message: 'With every synced site, keyword, competitor and logo',
    },
    devices: { title: 'Your devices keep their data', message: 'They only stop syncing' },
    subscription: {
      title: 'Pro isn’t cancelled',
      message: 'Cancel a subscription separately, in the App Store or Google Play',
    },
    passwordHint: 'Confirms that it’s you',
    submit: 'Delete my account',
    done: 'Your account was deleted',
  },
  erase: {
    action: 'Erase data on this phone',
    title: 'Erase data on this phone?',
    message:
      'Your sites, keywords, results, reports and search engine connections are removed from this phone. A subscription isn’t affected.',
    withAccount: 'You’ll be signed out. The copy in your account stays.',
    withoutAccount: 'Anything that isn’t synced can’t be brought back.',
    confirm: 'Erase data',
    done: 'This phone’s data was erased',
  },
} as const;
