export default {
  reasons: {
    canonicalMissing: {
      label: 'No preferred address',
      headline_one: '1 page names no preferred address',
      headline_other: '{{count}} pages name no preferred address',
      why: 'One page can open at several addresses. A canonical tag tells search engines which one to show.',
      action: 'Set the canonical to the page’s own full address, starting with **https://**.',
    },
    canonicalEmpty: {
      label: 'Empty preferred address',
      headline_one: '1 preferred address is empty',
      headline_other: '{{count}} preferred addresses are empty',
      why: 'The canonical tag is there but holds no address, so search engines have to guess which one to show.',
      action: 'Fill it in with the page’s own full address, starting with **https://**.',
    },
    canonicalRelative: {
      label: 'Incomplete preferred address',
      headline_one: '1 preferred address is incomplete',
      headline_other: '{{count}} preferred addresses are incomplete',
      why: 'Without https:// and your domain in the canonical tag, search engines can read it as a different address.',
      action: 'Write the address in full, starting with **https://** and your domain.',
    },
    canonicalInvalid: {
      label: 'Invalid preferred address',
      headline_one: '1 preferred address isn’t valid',
      headline_other: '{{count}} preferred addresses aren’t valid',
      why: 'The canonical tag doesn’t hold a web address, so search engines ignore it.',
      action: 'Replace it with the page’s own address, copied from your browser.',
    },
    canonicalConflicting: {
      label: 'Conflicting addresses',
      headline_one: '1 page names conflicting addresses',
      headline_other: '{{count}} pages name conflicting addresses',
      why: 'When a page has canonical tags that disagree, Google may ignore all of them.',
      action:
        'Remove the extra **<link rel="canonical">** tag or **Link** header so that one is left.',
    },
    canonicalAfterHeadEnded: {
      label: 'Preferred address cut off',
      headline_one: '1 preferred address comes too late in the code',
      headline_other: '{{count}} preferred addresses come too late in the code',
      why: 'An element such as an image or iframe ends the page’s head early, and Google ignores a canonical tag after it.',
      action:
        'Move the element named in this finding out of **<head>**, or put the canonical tag above it.',
    },
    canonicalInBody: {
      label: 'Preferred address misplaced',
      headline_one: '1 preferred address is in the wrong place',
      headline_other: '{{count}} preferred addresses are in the wrong place',
      why: 'Search engines only accept a canonical tag in the head of the page’s code. This one is in the body.',
      action: 'Move the **<link rel="canonical">** tag into **<head>**.',
    },
    canonicalTargetBroken: {
      label: 'Preferred address is broken',
      headline_one: '1 preferred address doesn’t open',
      headline_other: '{{count}} preferred addresses don’t open',
      why: 'The canonical tag asks search engines to show an address that returns an error.',
      action: 'Replace it with the page’s own address, copied from your browser.',
    },
    canonicalOtherDomain: {
      label: 'Points to another site',
      headline_one: '1 page points search engines to another site',
      headline_other: '{{count}} pages point search engines to another site',
      why: 'Its canonical tag asks them to show the other site instead. That’s right for a republished article, but often left over from a move.',
      action: 'Unless that’s intended, replace it with the page’s address on your own domain.',
    },
    canonicalPointsToHome: {
      label: 'Points to the home page',
      headline_one: '1 page points search engines to the home page',
      headline_other: '{{count}} pages point search engines to the home page',
      why: 'Its canonical tag says it’s a copy of the home page, so it may be left out of results.',
      action: 'Replace the home page’s address with this page’s own.',
    },
    canonicalInsecure: {
      label: 'Preferred address not secure',
      headline_one: '1 preferred address uses http://',
      headline_other: '{{count}} preferred addresses use http://',
      why: 'The page is secure, but its canonical tag asks search engines to show the insecure version.',
      action: 'Change **http://** to **https://** in the address.',
    },
    canonicalNeedsJavaScript: {
      label: 'Preferred address needs JavaScript',
      headline_one: '1 page needs JavaScript for its preferred address',
      headline_other: '{{count}} pages need JavaScript for their preferred address',
      why: 'The page arrives nearly empty and scripts fill it in. Google runs them; this audit and some search engines don’t.',
      action:
        'Ask your developer to send the canonical tag in the page’s HTML, by server-side rendering or prerendering.',
    },
    canonicalUnverified: {
      label: 'Preferred address not checked',
      headline_one: '1 preferred address couldn’t be checked',
      headline_other: '{{count}} preferred addresses couldn’t be checked',
      why: 'The page is very large or was cut off, so only its beginning was read, and the canonical tag wasn’t in it.',
      action:
        'If it’s still listed, ask your developer to put the canonical tag at the top of **<head>**.',
    },
  },
  guides: {
    canonical: {
      wordpress: {
        note: 'WordPress adds this tag to posts and pages only. An SEO plugin such as Yoast SEO adds it everywhere.',
        steps: [
          'In **Settings › General**, check that **Site Address** is your real domain with **https://**.',
          'Edit the page. In the SEO plugin’s panel, open **Advanced** and find **Canonical URL**.',
          '{{action}}',
          'Tap **Save**.',
        ],
      },
      shopify: {
        note: 'Shopify has no field for this: your theme writes the tag, so it takes a code edit.',
        steps: [
          'In **Settings › Domains**, check that your own domain is the primary one.',
          'Go to **Online Store › Themes › ⋯ › Edit code** and open **theme.liquid**.',
          'In **<head>**, the canonical tag should print Shopify’s **canonical_url** and nothing else. Add or correct it.',
          'Tap **Save**, and turn off any SEO app that overrides it.',
        ],
      },
      wix: {
        steps: [
          'In the Editor, open **Pages & Menu**, tap **⋯** beside the page and choose **SEO basics**.',
          'Open **Advanced SEO › Additional tags** and edit **canonical**.',
          '{{action}}',
          'Tap **Publish**.',
        ],
      },
      squarespace: {
        note: 'Squarespace writes this tag itself and doesn’t let you edit it.',
        steps: [
          'In **Settings › Domains**, check that your own domain is the primary one.',
          'In **Settings › Developer tools › SSL**, choose **Secure**.',
          'Remove any canonical tag from **Code Injection**. If it’s still wrong, contact Squarespace support.',
        ],
      },
      webflow: {
        steps: [
          'In **Site settings › SEO**, set **Global canonical tag URL** to your domain, with **https://** and no final slash.',
          'That covers every page. Only if this one has its own canonical in **Page settings**, open it for the next step.',
          '{{action}}',
          'Save, then **Publish**.',
        ],
      },
      other: {
        steps: [
          'In the page’s **SEO** settings, look for **Canonical URL**. In code, it’s **<link rel="canonical">** in **<head>**.',
          '{{action}}',
          'Save and publish.',
        ],
      },
    },
  },
};
