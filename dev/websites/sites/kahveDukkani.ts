import type { SiteDefinition } from '../renderSite';

/** Turkish content. Fails on a description, and warns on a title. */
export const kahveDukkani: SiteDefinition = {
  language: 'tr',
  headers: { 'x-wix-request-id': '1736500000.123456789' },
  head: '<meta name="generator" content="Wix.com Website Builder">',
  pages: [
    {
      path: '/',
      label: 'Kahve Dükkanı',
      title: 'Kahve Dükkanı | Taze kavrulmuş çekirdek ve Türk kahvesi',
      description:
        'Her hafta küçük partiler hâlinde kavurduğumuz çekirdekleri dilediğiniz gibi öğütüp gönderiyoruz.',
      images: { 'cezve.jpg': 'Közde pişen Türk kahvesi' },
    },
    { path: '/menu', label: 'Menü', title: 'Menü' },
    {
      path: '/cekirdek-kahve',
      label: 'Çekirdek kahve',
      title: 'Yöresel çekirdek kahve çeşitleri | Kahve Dükkanı',
      description:
        'Etiyopya, Kolombiya ve Brezilya çekirdekleri; tadım notları ve demleme önerileri.',
    },
    {
      path: '/iletisim',
      label: 'İletişim',
      title: 'İletişim ve çalışma saatleri | Kahve Dükkanı',
      description: 'Kadıköy’deki dükkânımız her gün 08.00–21.00 arasında açık. Yol tarifi alın.',
    },
  ],
};
