import { addBreakPoints } from './addBreakPoints';

it('lets a long domain wrap before each dot, but not before a full stop', () => {
  expect(addBreakPoints('Added shop.anadoluseramik.com.tr.')).toBe(
    'Added shop\u200B.anadoluseramik\u200B.com\u200B.tr.'
  );
});

it('leaves a short domain as it is', () => {
  expect(addBreakPoints('shop.example')).toBe('shop.example');
});
