import type { PageDefinition, SiteDefinition } from '../renderSite';

const DEPARTMENTS = [
  ...['Phones', 'Laptops', 'Televisions', 'Headphones', 'Cameras', 'Gaming', 'Appliances'],
  ...['Furniture', 'Lighting', 'Bedding', 'Kitchen', 'Garden', 'Tools', 'Toys', 'Books'],
  ...['Shoes', 'Watches', 'Luggage', 'Fitness', 'Camping', 'Beauty', 'Groceries', 'Pets'],
];

function createDepartmentPage(name: string): PageDefinition {
  const slug = name.toLowerCase();
  return {
    path: `/departments/${slug}/best-sellers-and-new-arrivals`,
    label: name,
    title: `${name}: best sellers, new arrivals, deals and free delivery | Mega Market`,
    description: `Compare thousands of offers in ${slug}, with free next-day delivery and 30-day returns.`,
    images: { [`${slug}-banner.jpg`]: `${name} on sale`, [`${slug}-offer.jpg`]: null },
  };
}

/** More pages than an audit reads, with one fault on nearly all of them. */
export const megaMarket: SiteDefinition = {
  pages: [
    {
      path: '/',
      label: 'Mega Market',
      title: 'Mega Market | Everything for your home, delivered',
      description: 'Millions of products from thousands of sellers, with free next-day delivery.',
    },
    ...DEPARTMENTS.map(createDepartmentPage),
  ],
};
