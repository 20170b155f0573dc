import { isolateLtrParts } from './bidi';
import { i18n } from './i18n';

afterEach(() => i18n.changeLanguage('en'));

test('only the parts with no right-to-left letter are isolated', () => {
  expect(isolateLtrParts('عميل · 18 Alder Street')).toBe('عميل · \u206618 Alder Street\u2069');
});

test('a Latin line above an Arabic one is isolated', () => {
  expect(isolateLtrParts('18 Alder Street\nاليوم')).toBe('\u206618 Alder Street\u2069\nاليوم');
});

test('a Latin value in an Arabic sentence is isolated', async () => {
  await i18n.changeLanguage('ar');

  expect(i18n.t('actions.removeItem', { name: '18 Alder Street' })).toBe('إزالة \u206618 Alder Street\u2069');
});

test('a value with markup is interpolated unchanged in English', () => {
  expect(i18n.t('actions.removeItem', { name: '<b>A & B</b>' })).toBe('Remove <b>A & B</b>');
});
