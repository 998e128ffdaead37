export const SAMPLE_DOMAINS = [
  'lunaceramics.example',
  'northside.example',
  'trailnotes.example',
  'kahvedukkani.example',
  'megamarket.example',
  'newsite.example',
  'down.example',
];

const AGENCY_NAMES = ['alder', 'birch', 'cedar', 'harbor', 'maple', 'orchard', 'summit', 'willow'];
const AGENCY_TRADES = ['bakery', 'fitness', 'legal', 'realty', 'studio'];

export const AGENCY_DOMAINS = AGENCY_NAMES.flatMap((name) =>
  AGENCY_TRADES.map((trade) => `${name}${trade}.example`)
);
