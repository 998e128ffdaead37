/** Read on any element, or they change the shape of the tree. */
const COMMON_NAMES = [
  ...(['id', 'hidden', 'aria-hidden', 'aria-label', 'shadowrootmode', 'data-wf-site'] as const),
  ...(['name', 'content', 'http-equiv', 'rel', 'type', 'encoding', 'src', 'alt'] as const),
  ...(['href', 'xlink:href', 'data-method', 'data-turbo-method'] as const),
];
/** Read on images only. Page builders put a long `style` on most other elements too. */
const IMAGE_NAMES = [
  ...(['role', 'style', 'width', 'height', 'srcset', ':alt', 'v-bind:alt', 'x-bind:alt'] as const),
  ...(['data-src', 'data-lazy-src', 'data-original', 'data-srcset'] as const),
];

/** Every attribute that survives reduceMarkup. */
export type AttributeName = (typeof COMMON_NAMES | typeof IMAGE_NAMES)[number];

const COMMON_NAME_SET = new Set<string>(COMMON_NAMES);
const IMAGE_NAME_SET = new Set<string>(IMAGE_NAMES);

/** `value` is as written, with its quotes. */
export function isAttributeRead(tagName: string, name: string, value: string): boolean {
  // The parser turns `<image>` into `<img>`.
  if (tagName !== 'img' && tagName !== 'image') return COMMON_NAME_SET.has(name);
  // A size is read only to recognize a tracking pixel, which two digits rule out.
  if (name === 'width' || name === 'height') return !/\d\d/.test(value);
  return COMMON_NAME_SET.has(name) || IMAGE_NAME_SET.has(name);
}
