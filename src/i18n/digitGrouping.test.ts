import { i18n } from './i18n';

test.each([
  ['en', '2,000 stops'],
  ['fr', '2\u202f000 arrêts'],
])('a count in %s has its digits grouped', (language, expected) => {
  expect(i18n.getFixedT(language)('counts.stops', { count: 2000 })).toBe(expected);
});

test('a string of digits is not grouped', () => {
  expect(i18n.t('actions.removeItem', { name: '88213' })).toBe('Remove 88213');
});
