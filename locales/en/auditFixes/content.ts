/** Headings and image descriptions. */
export default {
  reasons: {
    h1Missing: {
      label: 'No main heading',
      headline_one: '1 page has no main heading',
      headline_other: '{{count}} pages have no main heading',
      why: 'The main heading (H1) tells search engines and screen readers what the page is about. Large text alone doesn’t count.',
      action: 'Make the page’s headline a **Heading 1** (H1).',
    },
    h1Multiple: {
      label: 'Several main headings',
      headline_one: '1 page has several main headings',
      headline_other: '{{count}} pages have several main headings',
      why: 'With more than one main heading (H1), it’s less clear what the page is about. Hidden ones and a logo count too.',
      action: 'Keep one **Heading 1** (H1) and change the others to **Heading 2**.',
    },
    h1Empty: {
      label: 'Empty main heading',
      headline_one: '1 main heading is empty',
      headline_other: '{{count}} main headings are empty',
      why: 'The page has a main heading (H1), but no words in it for search engines and screen readers to read.',
      action:
        'Type the page’s topic into the **Heading 1** (H1). If it holds a logo, give that image alt text.',
    },
    h1NeedsJavaScript: {
      label: 'Heading needs JavaScript',
      headline_one: '1 page needs JavaScript for its heading',
      headline_other: '{{count}} pages need JavaScript for their heading',
      why: 'The page arrives nearly empty and scripts fill it in. Google runs them; this audit and some search engines don’t.',
      action:
        'Ask your developer to send the main heading and text in the page’s HTML, by server-side rendering or prerendering.',
    },
    h1Unverified: {
      label: 'Heading not checked',
      headline_one: '1 main heading couldn’t be checked',
      headline_other: '{{count}} main headings couldn’t be checked',
      why: 'The page is very large or was cut off, so only its beginning was read, and the main heading wasn’t in it.',
      action: 'If it’s still listed, check that the page has one **Heading 1**, near its top.',
    },
    altMostMissing: {
      label: 'Most images have no description',
      headline_one: 'Most images on 1 page have no description',
      headline_other: 'Most images on {{count}} pages have no description',
      why: 'Image search and screen readers rely on a short description (alt text) to know what an image shows.',
      action:
        'Say what each image shows in a few words, such as “Blue stoneware mug”. Start with the most important ones.',
    },
    altSomeMissing: {
      label: 'Some images have no description',
      headline_one: '1 page has images with no description',
      headline_other: '{{count}} pages have images with no description',
      why: 'Image search and screen readers rely on a short description (alt text) to know what an image shows.',
      action: 'Say what the image shows in a few words, such as “Blue stoneware mug”.',
    },
  },
  guides: {
    heading: {
      wordpress: {
        note: 'Most themes already show the page’s title as its Heading 1.',
        steps: [
          'Open **Pages** or **Posts** and edit the page.',
          'Tap a heading block. Its level, **H1** to **H6**, is in the toolbar.',
          '{{action}}',
          'Tap **Save**. If the heading belongs to the theme, change it in **Appearance › Editor** or send this to your developer.',
        ],
      },
      shopify: {
        note: 'Your theme sets the main heading, usually from the title or the logo. Changing that one takes a code edit.',
        steps: [
          'Open the product, collection or page and select the heading in its text.',
          'Open the format menu, which normally reads **Paragraph**.',
          '{{action}}',
          'Tap **Save**. If the heading belongs to the theme, send this to your developer.',
        ],
      },
      wix: {
        steps: [
          'In the Editor, select the heading and tap **Edit Text**.',
          'Open **SEO & Accessibility** and find **Choose HTML tag**.',
          '{{action}}',
          'Tap **Publish**.',
        ],
      },
      squarespace: {
        steps: [
          'Open the page, tap **Edit** and select the heading’s text.',
          'Open the format menu in the text toolbar.',
          '{{action}}',
          'Tap **Save**.',
        ],
      },
      webflow: {
        steps: [
          'In the Designer, select the heading, or add one from the **Add** panel.',
          'Open **Element settings** and find the heading type, **H1** to **H6**.',
          '{{action}}',
          'Tap **Publish**.',
        ],
      },
      other: {
        steps: [
          'Open the page in your site’s editor and select the heading.',
          'Find its format menu. In code, the main heading is the **<h1>** tag.',
          '{{action}}',
          'Save and publish.',
        ],
      },
    },
    imageAlt: {
      wordpress: {
        steps: [
          'Edit the page, tap the image and find **Alternative text** in the block’s settings.',
          '{{action}}',
          'Tap **Save**. For a logo or featured image, use the same field in **Media › Library**.',
          'Still listed? The theme or a plugin places that image: send this to your developer.',
        ],
      },
      shopify: {
        steps: [
          'Open the product and tap the image. For other images, go to **Content › Files**.',
          'Tap **Add alt text**.',
          '{{action}}',
          'Tap **Save**. If it’s still listed, the theme or an app places that image: send this to your developer.',
        ],
      },
      wix: {
        steps: [
          'In the Editor, tap the image, then **Settings**.',
          'Find **What’s in the image? Tell Google**.',
          '{{action}}',
          'Tap **Publish**.',
        ],
      },
      squarespace: {
        steps: [
          'Open the page, tap **Edit**, then the pencil on the image block.',
          'Under **Content**, find **Image alt text**.',
          '{{action}}',
          'Tap **Save**.',
        ],
      },
      webflow: {
        steps: [
          'In the Designer, select the image and open **Element settings**.',
          'Set **Alt text** to **Custom description**, or to **Decorative** if it’s only decoration.',
          '{{action}}',
          'Tap **Publish**.',
        ],
      },
      other: {
        steps: [
          'Select the image in your site’s editor and look for **Alt text**. In code, it’s the **alt** attribute of **<img>**.',
          '{{action}}',
          'For pure decoration, use an empty **alt=""**. Then save and publish.',
        ],
      },
    },
  },
};
