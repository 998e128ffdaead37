export default {
  headline: 'Know how your site is\u00A0really doing.',
  message: 'Search traffic, speed and site health in plain words, with what to fix first.',
  start: 'Get started',
  promise: 'It only reads. No tracking. No account needed.',
} as const;
