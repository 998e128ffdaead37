import type { SiteDefinition } from '../renderSite';

/** Passes every check. */
export const trailNotes: SiteDefinition = {
  head: '<meta name="generator" content="Webflow">',
  pages: [
    {
      path: '/',
      label: 'Trail Notes',
      title: 'Trail Notes | Day hikes, maps and honest gear reviews',
      description:
        'Route guides with maps, water stops and timings, and reviews of gear we wore out.',
      images: { 'ridge.jpg': 'A ridge path at sunrise' },
    },
    {
      path: '/guides/lycian-way',
      label: 'The Lycian Way',
      title: 'The Lycian Way in seven days | Trail Notes',
      description:
        'The best week of the coastal trail, with daily distances, water and guesthouses.',
      images: { 'lycian-coast.jpg': 'The trail above a turquoise bay', 'contour.svg': '' },
    },
    {
      path: '/guides/first-day-hike',
      label: 'Your first day hike',
      title: 'How to plan your first day hike | Trail Notes',
      description:
        'Choose a route, read the forecast and pack the ten things that you really need.',
    },
    {
      path: '/gear/hiking-boots',
      label: 'Hiking boots',
      title: 'Six hiking boots after 500 km | Trail Notes',
      description: 'Which boots stayed dry, which fell apart, and which pair we would buy again.',
      images: { 'boots.jpg': 'Six pairs of muddy boots' },
    },
    {
      path: '/about',
      label: 'About',
      title: 'About Trail Notes',
      description: 'We walk every route that we publish and buy all of the gear that we review.',
    },
  ],
};
