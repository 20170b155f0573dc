import { LANGUAGES, type Language } from './languages';
import { ar } from './locales/ar';
import { en } from './locales/en';
import { fr } from './locales/fr';

const RESOURCES: Record<Language, object> = { en, fr, ar };
const ENGLISH_MESSAGES = new Map(flattenMessages(en));
const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

/** Returns `[dotted key, text]` for each string under `node`. */
function flattenMessages(node: object, prefix = ''): [string, string][] {
  return Object.entries(node).flatMap(([name, value]): [string, string][] =>
    typeof value === 'string' ? [[prefix + name, value]] : flattenMessages(value, `${prefix}${name}.`),
  );
}

/** An ordinary key can end like a plural form, as `too_many` does. */
function isPluralForm(key: string): boolean {
  return PLURAL_SUFFIX.test(key) && ENGLISH_MESSAGES.has(key.replace(PLURAL_SUFFIX, '_one'));
}

function getPlaceholders(text: string): string[] {
  // A plural form can spell its count as a word.
  const placeholders = [...text.matchAll(/{{\s*(\w+)/g)]
    .map(([, name]) => String(name))
    .filter((name) => name !== 'count');
  return [...new Set(placeholders)].sort();
}

/** Returns the English messages, with each plural expanded to the forms that `language` has. */
function getExpectedMessages(language: Language): Map<string, string> {
  const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
  return new Map(
    [...ENGLISH_MESSAGES].flatMap(([key, text]): [string, string][] =>
      isPluralForm(key)
        ? pluralCategories.map((category) => [key.replace(PLURAL_SUFFIX, `_${category}`), text])
        : [[key, text]],
    ),
  );
}

describe.each(LANGUAGES)('the %s locale', (language) => {
  const messages = new Map(flattenMessages(RESOURCES[language]));
  const expectedMessages = getExpectedMessages(language);

  test('has every English key, in each of its plural forms', () => {
    expect([...expectedMessages.keys()].filter((key) => !messages.get(key))).toEqual([]);
  });

  test('has no key that English lacks', () => {
    expect([...messages.keys()].filter((key) => !expectedMessages.has(key))).toEqual([]);
  });

  test('uses the placeholders of the English text', () => {
    const mismatches = [...messages].filter(([key, text]) => {
      // These forms stand for one count, so they can leave out values that the others show.
      const englishText = /_(zero|one|two)$/.test(key) ? undefined : expectedMessages.get(key);
      return englishText !== undefined && getPlaceholders(text).join() !== getPlaceholders(englishText).join();
    });

    expect(mismatches).toEqual([]);
  });
});
