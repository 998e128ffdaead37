export default {
  title: 'Setup guide',
  headline: 'Prove to Google that this site is yours.',
  caption: 'Search Console is free, and you only set it up once.',
  platforms: {
    wordpress: 'WordPress',
    shopify: 'Shopify',
    wix: 'Wix',
    squarespace: 'Squarespace',
    webflow: 'Webflow',
    other: 'Another platform',
    unknown: 'Not detected',
  },
  picker: {
    label: 'Site platform',
    detecting: 'Detecting…',
    change: 'Change',
    choose: 'Choose',
    title: 'What is the site built with?',
    otherHint: 'Custom-built, or not sure',
  },
  methods: { label: 'Verification method', platform: 'On your site', dns: 'With DNS' },
  openSearchConsole: 'Open Search Console',
  address: {
    platform: 'Address to enter, unless the site redirects elsewhere',
    dns: 'Domain to enter',
  },
  addProperty: {
    title: 'In Search Console',
    platform: [
      'Open Search Console and sign in with the Google account you’ll connect to Sitepano.',
      'Tap **Add property**, choose **URL prefix** and enter the address exactly as your browser shows it, with **www** if it has one.',
      'Under **Other verification methods**, open **HTML tag** and copy the tag. Leave this page open.',
    ],
    dns: [
      'Open Search Console and sign in with the Google account you’ll connect to Sitepano.',
      'Tap **Add property**, choose **Domain** and enter the domain.',
      'Copy the **TXT** record that starts with **google-site-verification**. Leave this page open.',
    ],
  },
  addTag: {
    title: 'In {{platform}}',
    otherTitle: 'On your site',
    wordpress: [
      'Open your SEO plugin’s verification settings, such as **Yoast SEO › Settings › Site connections**.',
      'Paste the tag into the **Google** field and save.',
      'No SEO plugin? Install **Site Kit by Google** from **Plugins** instead: it verifies the site for you.',
    ],
    shopify: [
      'Go to **Online Store › Themes › ⋯ › Edit code** and open **theme.liquid**.',
      'Paste the tag on a new line just below **<head>**, then tap **Save**.',
      'In **Online Store › Preferences**, check that password protection is off.',
    ],
    wix: [
      'In the dashboard, open **SEO**, then **Site Verification**.',
      'Paste the tag under **Google** and save.',
      'Publish the site.',
    ],
    squarespace: [
      'Open **Code Injection**, under **Website tools** or **Settings › Developer tools**.',
      'Paste the tag into **Header** and tap **Save**.',
      'Not on your plan? Open **Analytics › Search keywords** and tap **Connect** instead.',
    ],
    webflow: [
      'Go to **Site settings › SEO** and find **Google site verification**.',
      'Paste only the code between the quotes after **content=**, then save.',
      'Tap **Publish**.',
    ],
    other: [
      'In your site’s settings, look for **Site verification** or **Custom code**.',
      'Paste the tag there. In code, it belongs inside the home page’s **<head>**.',
      'Save and publish.',
    ],
  },
  addRecord: {
    title: 'At your domain provider',
    note: 'This works on every platform, and covers all the site’s addresses, with and without www.',
    steps: [
      'Sign in where your domain is managed, usually where you bought it, and open its **DNS** settings.',
      'Add a **TXT** record. Name it **@**. For a subdomain such as shop.example.com, name it **shop**.',
      'Paste Google’s text as the value and save. Leave the other records as they are.',
    ],
  },
  finish: {
    title: 'Finish',
    platform: [
      'Back in Search Console, tap **Verify**. Keep the tag in place afterwards.',
      'Connect Google in Sitepano. The first figures can take a few days to appear.',
    ],
    dns: [
      'Back in Search Console, tap **Verify**. If it fails, try again later: DNS changes can take up to two days.',
      'Connect Google in Sitepano. The first figures can take a few days to appear.',
    ],
  },
  connect: 'Connect Google',
  send: 'Send to developer',
  share: {
    request:
      'Could you set up Google Search Console for {{domain}}? Either of these two methods works.',
    methods: { platform: 'Method A: HTML tag', dns: 'Method B: DNS record' },
    open: 'Open {{url}} and sign in.',
    addProperty: {
      platform:
        'Add a URL prefix property for {{address}} (or the address it redirects to) and copy its HTML tag.',
      dns: 'Add a Domain property for {{address}} and copy its TXT record.',
    },
    verify: 'Back in Search Console, tap **Verify**.',
    grantAccess:
      'When it’s verified, please add my Google account as an Owner under Settings › Users and permissions, and let me know.',
    signature: 'Sent from Sitepano',
  },
} as const;
