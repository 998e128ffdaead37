import { parseHttpUrl } from '../http/url';
import { getAttribute, getLowercaseAttribute, type IndexedElement } from './indexDocument';

const MAX_IMAGE_URL_COUNT = 5;
/** Repeated icons and inline images yield no new URL. */
const MAX_CANDIDATE_COUNT = 50;
const LAZY_SOURCE_ATTRIBUTES = [
  'data-src',
  'data-lazy-src',
  'data-original',
  'data-srcset',
] as const;
const SOURCE_ATTRIBUTES = [...LAZY_SOURCE_ATTRIBUTES, 'src', 'srcset'] as const;
/** Vue and Alpine set the alt from these. */
const BOUND_ALT_ATTRIBUTES = [':alt', 'v-bind:alt', 'x-bind:alt'] as const;
const DIMENSIONS = ['width', 'height'] as const;

export interface ImageSummary {
  imageCount: number;
  missingCount: number;
  /** The first few images that lack alt text. */
  imageUrls: string[];
}

function getStyleValue(image: IndexedElement, property: string): string | undefined {
  const style = getAttribute(image, 'style');
  if (!style) return undefined;
  const declarations = style.toLowerCase().replace(/\s|!important/g, '');
  return new RegExp(`(?:^|;)${property}:([^;]*)`).exec(declarations)?.[1];
}

function isTrackingPixel(image: IndexedElement): boolean {
  const isTiny = DIMENSIONS.every((dimension) =>
    /^[01](?:px)?$/.test(getStyleValue(image, dimension) ?? getLowercaseAttribute(image, dimension))
  );
  if (!isTiny) return false;
  // Lazy loaders give real images a 1×1 placeholder, and Next.js sizes fluid images as 0×0.
  const isLazy = LAZY_SOURCE_ATTRIBUTES.some((name) => getAttribute(image, name));
  return !isLazy && !getAttribute(image, 'srcset');
}

/** An empty alt marks decoration; one of only spaces does not. */
function hasAltText(image: IndexedElement): boolean {
  const alt = getAttribute(image, 'alt');
  if (alt === null) return BOUND_ALT_ATTRIBUTES.some((name) => getAttribute(image, name));
  return alt === '' || alt.trim() !== '';
}

function needsAltText(image: IndexedElement): boolean {
  const isDecorative = ['presentation', 'none'].includes(getLowercaseAttribute(image, 'role'));
  return !isDecorative && !image.isHidden && getStyleValue(image, 'display') !== 'none';
}

function getImageUrl(image: IndexedElement, baseUrl: URL): string | undefined {
  return SOURCE_ATTRIBUTES.map((name) => {
    const value = getAttribute(image, name)?.trim();
    const source = name.endsWith('srcset') ? value?.split(/,?\s/, 1)[0] : value;
    return source ? parseHttpUrl(source, baseUrl)?.href : undefined;
  }).find(Boolean);
}

export function extractImages(images: IndexedElement[], baseUrl: URL): ImageSummary {
  const countedImages = images.filter(
    (image) => (hasAltText(image) || needsAltText(image)) && !isTrackingPixel(image)
  );
  const imagesWithoutAlt = countedImages.filter((image) => !hasAltText(image));
  const imageUrls = imagesWithoutAlt
    .slice(0, MAX_CANDIDATE_COUNT)
    .flatMap((image) => getImageUrl(image, baseUrl) ?? []);
  return {
    imageCount: countedImages.length,
    missingCount: imagesWithoutAlt.length,
    imageUrls: [...new Set(imageUrls)].slice(0, MAX_IMAGE_URL_COUNT),
  };
}
