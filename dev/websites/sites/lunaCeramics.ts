import type { SiteDefinition } from '../renderSite';

/** Fails on descriptions and a broken link, and warns on a title and on alt text. */
export const lunaCeramics: SiteDefinition = {
  headers: { 'x-shopid': '58213094' },
  head: '<meta name="shopify-digital-wallet" content="/58213094/digital_wallets/dialog">',
  pages: [
    {
      path: '/',
      label: 'Luna Ceramics',
      title: 'Luna Ceramics | Handmade stoneware mugs and bowls',
      description:
        'Small-batch stoneware, thrown and glazed by hand. Mugs, bowls and planters made for everyday use.',
      images: { 'studio-shelf.jpg': 'Glazed mugs on a studio shelf', 'divider.svg': '' },
      links: { '/cart/add?id=4412': 'Add to cart', 'mailto:hello@lunaceramics.example': 'E-mail' },
    },
    {
      path: '/collections/mugs',
      label: 'Mugs',
      title: 'Handmade ceramic mugs | Luna Ceramics',
      description: 'Stoneware mugs in speckled, matte and ocean glazes. Dishwasher safe, 350 ml.',
      images: {
        'speckled-mug.jpg': 'Speckled white mug',
        'ocean-mug.jpg': 'Ocean blue mug',
        'sand-mug.jpg': 'Sand-coloured mug',
        'IMG_4021.jpg': null,
      },
    },
    {
      path: '/collections/bowls',
      label: 'Bowls',
      title: 'Stoneware bowls | Luna Ceramics',
      images: { 'ramen-bowl.jpg': 'Charcoal ramen bowl' },
      links: { '/collections/summer-sale': 'Summer sale' },
    },
    {
      path: '/products/speckled-mug',
      label: 'Speckled mug',
      title: 'Speckled stoneware coffee mug, handmade and dishwasher safe, 350 ml | Luna Ceramics',
      description: 'Our best-selling mug, with a wide handle and a satin glaze over speckled clay.',
      images: { 'speckled-front.jpg': 'Speckled mug from the front', 'IMG_3877.jpg': null },
    },
    {
      path: '/products/ocean-planter',
      label: 'Ocean planter',
      title: 'Ocean blue planter | Luna Ceramics',
      images: { 'ocean-planter.jpg': 'Blue planter holding a fern' },
    },
    {
      path: '/pages/pottery-classes',
      label: 'Pottery classes',
      title: 'Pottery classes for beginners | Luna Ceramics',
      description: 'Learn to throw on the wheel in a group of six. Clay and firing are included.',
    },
    {
      path: '/pages/about',
      label: 'About',
      title: 'About the studio | Luna Ceramics',
    },
    {
      path: '/blogs/journal/caring-for-stoneware',
      label: 'Caring for stoneware',
      title: 'How to care for handmade stoneware | Luna Ceramics',
      description:
        'How to wash, store and lift stains from stoneware so that it lasts for decades.',
    },
  ],
};
