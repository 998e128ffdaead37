import type { ErrorCode } from '~/contracts/errors';

export default {
  offline: { title: 'You’re offline', message: 'Connect to the internet and try again.' },
  connectionLost: {
    title: 'The connection dropped',
    message: 'You’re back online, so you can try again.',
  },
  serverUnreachable: {
    title: 'Can’t reach Sitepano',
    message: 'Our server didn’t answer. Check your internet connection and try again.',
  },
  timeout: {
    title: 'That took too long',
    message: 'No answer came in time. Try again in a moment.',
  },
  cancelled: { title: 'Cancelled', message: 'Nothing was changed.' },
  unauthenticated: {
    title: 'Your session ended',
    message: 'Try again. If you use sync, sign in again in Settings.',
  },
  invalidInput: {
    title: 'That request was refused',
    message: 'Check what you entered. If it looks right, update Sitepano.',
  },
  rateLimited: {
    title: 'Try again later',
    message: 'That was a lot of requests at once. Wait a minute.',
  },
  serverMisconfigured: {
    title: 'This isn’t available right now',
    message: 'The problem is on our side, not with your site.',
  },
  internal: { title: 'Something went wrong', message: 'Your saved data is safe. Try again.' },
  credentialsExpired: {
    title: 'Connection expired',
    message: 'Reconnect the account to get new figures.',
  },
  scopeMissing: {
    title: 'Permission missing',
    message: 'Connect again and allow access to your search figures.',
  },
  invalidApiKey: {
    title: 'That key isn’t valid',
    message: 'Bing didn’t accept it. Copy the whole key again and paste it here.',
  },
  authorizationFailed: {
    title: 'Sign-in didn’t finish',
    message: 'Nothing was connected. Start the sign-in again.',
  },
  accountBlocked: {
    title: 'This account can’t be used',
    message: 'The search engine has blocked or closed it. Check it on their website.',
  },
  noAccess: {
    title: 'No access to this property',
    message: 'Ask the site’s owner to give your account access, or choose another property.',
  },
  quotaExceeded: { title: 'Try again later', message: 'The service is limiting requests for now.' },
  providerUnavailable: {
    title: 'The service didn’t answer',
    message: 'The problem is on the search engine’s side. Try again shortly.',
  },
  providerResponseInvalid: {
    title: 'The answer couldn’t be read',
    message: 'The search engine sent something unexpected. Try again shortly.',
  },
  siteUnreachable: {
    title: 'The site didn’t respond',
    message: 'Check that it opens in a browser, then try again.',
  },
  siteNotFound: {
    title: 'No site at this address',
    message: 'Check the spelling, and that the domain hasn’t expired.',
  },
  siteTimeout: {
    title: 'The site was too slow',
    message: 'Its home page didn’t load in time. Try again in a few minutes.',
  },
  siteBlocked: {
    title: 'The site turned our check away',
    message: 'Its bot protection blocked us. That doesn’t mean Google is blocked.',
  },
  siteHttpError: {
    title: 'The home page shows an error',
    message: 'Open the site in a browser to see what visitors get.',
  },
  siteRedirectLoop: {
    title: 'The site keeps redirecting',
    message: 'Its home page never arrives. Ask your host to check the redirects.',
  },
  siteNotHtml: {
    title: 'This isn’t a web page',
    message: 'The address returns a file or data instead of a home page.',
  },
  siteCertificateInvalid: {
    title: 'The certificate isn’t trusted',
    message: 'Browsers warn visitors away. Fix the SSL certificate first.',
  },
  siteAddressNotPublic: {
    title: 'This site isn’t public',
    message: 'It points to a private network, which can’t be checked.',
  },
  pageNotRendered: {
    title: 'The page didn’t finish loading',
    message: 'It stayed blank or stopped responding during the test.',
  },
  storeUnavailable: {
    title: 'The store isn’t available',
    message: 'Subscriptions can’t be reached right now. Your plan is unchanged.',
  },
  purchaseFailed: {
    title: 'The purchase didn’t go through',
    message: 'Check the payment method in your store account and try again.',
  },
  purchaseRejected: {
    title: 'The purchase couldn’t be confirmed',
    message: 'Use Restore purchases in Settings to try again.',
  },
  proRequired: {
    title: 'This needs Pro',
    message: 'Subscribe to go beyond the free plan’s limits.',
  },
  recordNotFound: {
    title: 'It’s no longer here',
    message: 'It may have been deleted on another device.',
  },
  databaseTooNew: {
    title: 'Update Sitepano',
    message:
      'Your data was saved by a newer version of the app. It’s safe and untouched: update to open it.',
  },
} as const satisfies Record<ErrorCode, { title: string; message: string }>;
