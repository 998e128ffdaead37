export default {
  privacy: {
    title: 'Privacy',
    headline: 'Your figures are saved only on your phone.',
    caption: 'No analytics, no ads, no tracking. Nothing is sold.',
    sections: {
      device: {
        title: 'On this phone',
        body: 'Your sites, keywords, search figures and check results are saved on this phone. Search engine sign-ins and keys are kept in its secure storage and are never synced.',
      },
      server: {
        title: 'Through our server',
        body: 'Requests to search engines and checks of your sites pass through our server, along with the sign-in or key they need. The server keeps none of it, and logs no sign-in, key, domain or search query.\n\nThe app signs in to the server with a random ID, so that abuse can be limited. The server runs on Google’s Firebase, which records that ID and technical details of requests, such as the IP address and time.',
      },
      sync: {
        title: 'If you turn sync on',
        body: 'Sync is off until you turn it on. We then hold your e-mail address, sites, keywords, competitors, report settings, logo and language, so that your other devices get them. That copy stays until you delete the account, even if you turn sync off. Synced data is not end-to-end encrypted. Your password is handled by Firebase Authentication. Figures, check results and connections are never synced.',
      },
      engines: {
        title: 'Search engines and websites',
        body: 'Google grants Sitepano read-only access to Search Console. Bing’s key and Yandex’s sign-in would allow more, but the app only reads.\n\nA speed test sends the page’s address to Google. Audits and SSL checks visit the site from our server.',
      },
      purchases: {
        title: 'Purchases',
        body: 'The App Store or Google Play takes the payment, and we never see your card. To sync competitors or a logo, our server checks the store’s receipt and records on your account when the subscription ends.',
      },
      deletion: {
        title: 'Deleting your data',
        body: 'In Settings you can erase everything on this phone, and delete your sync account with all it holds. Disconnecting a search engine removes its sign-in from this phone; to withdraw access everywhere, use that engine’s account settings.',
      },
    },
  },
  terms: {
    title: 'Terms of use',
    headline: 'What you can expect.',
    caption: 'By using Sitepano you accept these terms.',
    sections: {
      service: {
        title: 'What Sitepano does',
        body: 'It shows figures that search engines report about your sites, and checks public web pages. Those figures arrive days late, can be incomplete, and stop if an engine changes its service.\n\nAdvice in the app is general. It promises no ranking, traffic or income.',
      },
      independence: {
        title: 'Independent',
        body: 'Sitepano is not affiliated with or endorsed by Google, Microsoft Bing or Yandex. Their names belong to them, and their own terms apply to your accounts with them.',
      },
      subscription: {
        title: 'The Pro subscription',
        body: 'Pro is billed monthly by the App Store or Google Play, at the price shown before you subscribe. It renews until you cancel in your store account, and stays active to the end of the paid month. Refunds follow the store’s rules.\n\nDeleting the app or your sync account does not cancel it.',
      },
      lapse: {
        title: 'If Pro ends',
        body: 'Nothing is deleted. Your first site stays active; your other sites and your competitors stay visible but no longer update. You can add more again once you are within the free limits or subscribe.',
      },
      fairUse: {
        title: 'Fair use',
        body: 'Connect only accounts that you may use, and add only a logo that you have the right to. Don’t use the checks to burden a website. We limit how many requests can be made in a minute, on Pro too.',
      },
      warranty: {
        title: 'No warranty',
        body: 'Sitepano is provided as it is and can be unavailable at times. It checks your sites only while it is open, so it is not a monitoring service. Nothing here limits your rights as a consumer.',
      },
    },
  },
} as const;
