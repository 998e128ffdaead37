/** Titles and descriptions: what a search result shows. */
export default {
  reasons: {
    titleMissing: {
      label: 'No title',
      headline_one: '1 page has no title',
      headline_other: '{{count}} pages have no title',
      why: 'The title is the link people tap in search results. Without one, search engines make one up.',
      action:
        'Write 10–60 characters that say what the page offers, with your site’s name at the end.',
    },
    titleTooShort: {
      label: 'Title too short',
      headline_one: '1 title is too short',
      headline_other: '{{count}} titles are too short',
      why: 'A title under 10 characters doesn’t tell searchers what they’ll find.',
      action: 'Add what the page offers and your site’s name, in 10–60 characters.',
    },
    titleTooLong: {
      label: 'Title too long',
      headline_one: '1 title is too long',
      headline_other: '{{count}} titles are too long',
      why: 'Search results cut a title off at about 60 characters, so its ending goes unread.',
      action:
        'Put the most important words first and trim it to 60 characters, site name included.',
    },
    titleMultiple: {
      label: 'Several titles',
      headline_one: '1 page has several titles',
      headline_other: '{{count}} pages have several titles',
      why: 'Search engines may show the wrong one.',
      action: 'Remove the extra **<title>** tag so that one is left.',
    },
    titleNeedsJavaScript: {
      label: 'Title needs JavaScript',
      headline_one: '1 page needs JavaScript for its title',
      headline_other: '{{count}} pages need JavaScript for their title',
      why: 'The page arrives nearly empty and scripts fill it in. Google runs them; this audit, link previews and some search engines don’t.',
      action:
        'Ask your developer to send the title in the page’s HTML, by server-side rendering or prerendering.',
    },
    titleUnverified: {
      label: 'Title not checked',
      headline_one: '1 title couldn’t be checked',
      headline_other: '{{count}} titles couldn’t be checked',
      why: 'The page is very large or was cut off, so only its beginning was read, and the title wasn’t in it.',
      action:
        'If it’s still listed, ask your developer to put the **<title>** tag at the top of **<head>**.',
    },
    metaMissing: {
      label: 'No description',
      headline_one: '1 page has no description',
      headline_other: '{{count}} pages have no description',
      why: 'Search engines then pick their own text to show under your link, and it may not invite a click.',
      action: 'Write one or two sentences (50–160 characters) about this page.',
    },
    metaTooShort: {
      label: 'Description too short',
      headline_one: '1 description is too short',
      headline_other: '{{count}} descriptions are too short',
      why: 'A description under 50 characters gives people little reason to choose your link, and search engines often replace it.',
      action: 'Add what visitors get on this page, until it has 50–160 characters.',
    },
    metaTooLong: {
      label: 'Description too long',
      headline_one: '1 description is too long',
      headline_other: '{{count}} descriptions are too long',
      why: 'Search results cut a description off at about 160 characters, often mid-sentence.',
      action: 'Lead with the main point and trim it to 160 characters.',
    },
    metaMultiple: {
      label: 'Several descriptions',
      headline_one: '1 page has several descriptions',
      headline_other: '{{count}} pages have several descriptions',
      why: 'Search engines may show the wrong one, or join them together.',
      action: 'Remove the extra **<meta name="description">** tag so that one is left.',
    },
    metaOutsideHead: {
      label: 'Description misplaced',
      headline_one: '1 description is in the wrong place',
      headline_other: '{{count}} descriptions are in the wrong place',
      why: 'It sits in the body of the page’s code instead of the head, where search engines look for it.',
      action: 'Move the **<meta name="description">** tag to the top of **<head>**.',
    },
    metaNeedsJavaScript: {
      label: 'Description needs JavaScript',
      headline_one: '1 page needs JavaScript for its description',
      headline_other: '{{count}} pages need JavaScript for their description',
      why: 'The page arrives nearly empty and scripts fill it in. Google runs them; this audit, link previews and some search engines don’t.',
      action:
        'Ask your developer to send the description in the page’s HTML, by server-side rendering or prerendering.',
    },
    metaUnverified: {
      label: 'Description not checked',
      headline_one: '1 description couldn’t be checked',
      headline_other: '{{count}} descriptions couldn’t be checked',
      why: 'The page is very large or was cut off, so only its beginning was read, and the description wasn’t in it.',
      action:
        'If it’s still listed, ask your developer to put the description tag at the top of **<head>**.',
    },
  },
  guides: {
    title: {
      wordpress: {
        steps: [
          'Open **Pages** or **Posts** and edit the page.',
          'In your SEO plugin’s panel, such as **Yoast SEO**, find **SEO title**. Without a plugin, use the page’s own title.',
          '{{action}}',
          'Tap **Save**.',
        ],
      },
      shopify: {
        steps: [
          'Open the product, collection or page. For the home page, go to **Online Store › Preferences**.',
          'Under **Search engine listing**, tap the pencil and find **Page title**.',
          '{{action}}',
          'Tap **Save**.',
        ],
      },
      wix: {
        steps: [
          'In the Editor, open **Pages & Menu** and tap **⋯** beside the page.',
          'Choose **SEO basics** and find **Title tag**.',
          '{{action}}',
          'Tap **Publish**.',
        ],
      },
      squarespace: {
        steps: [
          'Open **Pages**, tap the gear beside the page and choose **SEO**. For the home page, open **SEO Appearance**.',
          'Find **SEO title**.',
          '{{action}}',
          'Tap **Save**.',
        ],
      },
      webflow: {
        steps: [
          'In the Designer, open **Pages** and tap the gear beside the page.',
          'Under **SEO settings**, find **Title tag**.',
          '{{action}}',
          'Save, then **Publish**.',
        ],
      },
      other: {
        steps: [
          'Open the page in your site’s editor and look for **SEO** or **Page settings**.',
          'Find the title field. In code, it’s the **<title>** tag in **<head>**.',
          '{{action}}',
          'Save and publish.',
        ],
      },
    },
    description: {
      wordpress: {
        note: 'WordPress has no description field of its own. If you have no SEO plugin, add one such as Yoast SEO or Rank Math first.',
        steps: [
          'Open **Pages** or **Posts** and edit the page.',
          'In the SEO plugin’s panel, find **Meta description**.',
          '{{action}}',
          'Tap **Save**.',
        ],
      },
      shopify: {
        steps: [
          'Open the product, collection or page. For the home page, go to **Online Store › Preferences**.',
          'Under **Search engine listing**, tap the pencil and find **Meta description**.',
          '{{action}}',
          'Tap **Save**.',
        ],
      },
      wix: {
        steps: [
          'In the Editor, open **Pages & Menu** and tap **⋯** beside the page.',
          'Choose **SEO basics** and find **Meta description**.',
          '{{action}}',
          'Tap **Publish**.',
        ],
      },
      squarespace: {
        steps: [
          'Open **Pages**, tap the gear beside the page and choose **SEO**. For the home page, open **SEO Appearance**.',
          'Find **SEO description**.',
          '{{action}}',
          'Tap **Save**.',
        ],
      },
      webflow: {
        steps: [
          'In the Designer, open **Pages** and tap the gear beside the page.',
          'Under **SEO settings**, find **Meta description**.',
          '{{action}}',
          'Save, then **Publish**.',
        ],
      },
      other: {
        steps: [
          'Open the page in your site’s editor and look for **SEO** or **Page settings**.',
          'Find the description field. In code, it’s **<meta name="description">** in **<head>**.',
          '{{action}}',
          'Save and publish.',
        ],
      },
    },
  },
};
