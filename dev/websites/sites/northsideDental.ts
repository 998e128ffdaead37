import type { SiteDefinition } from '../renderSite';

/** Fails on headings and alt text, and warns on a description. */
export const northsideDental: SiteDefinition = {
  headers: { link: '<https://northside.example/wp-json/>; rel="https://api.w.org/"' },
  head: '<meta name="generator" content="WordPress 6.8">',
  pages: [
    {
      path: '/',
      label: 'Northside Dental',
      title: 'Northside Dental | Family and emergency dentist',
      description:
        'Check-ups, whitening and same-day emergency care for the whole family. Open on Saturdays.',
      headings: ['Northside Dental', 'Gentle care for the whole family'],
      images: { 'reception.jpg': 'The reception desk' },
    },
    {
      path: '/teeth-whitening/',
      label: 'Teeth whitening',
      title: 'Teeth whitening | Northside Dental',
      description: 'Whiter teeth in one visit.',
    },
    {
      path: '/emergency-dentist/',
      label: 'Emergency dentist',
      title: 'Emergency dentist, same-day visits | Northside Dental',
      description:
        'Toothache or a broken tooth? Call before noon and we will see you the same day.',
    },
    {
      path: '/our-team/',
      label: 'Our team',
      title: 'Meet our dentists | Northside Dental',
      description:
        'Three dentists and two hygienists, with a special interest in nervous patients.',
      images: { 'team.jpg': 'The team at the door', 'staff-1.jpg': null, 'staff-2.jpg': null },
    },
    {
      path: '/contact/',
      label: 'Contact',
      title: 'Contact and opening hours | Northside Dental',
      description:
        'Find the practice, see our opening hours and book your next appointment online.',
      headings: [],
    },
    {
      path: '/thank-you/',
      label: 'Thank you',
      title: 'Thank you',
      head: '<meta name="robots" content="noindex, follow">',
    },
  ],
};
