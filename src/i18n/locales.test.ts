import './pluralRules';

import { getLanguageTag, selectLanguage } from './languages';
import { areas, resources } from './resources';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

function flattenMessages(messages, prefix = '') {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenMessages(value, `${prefix}${key}.`),
  );
}

/** A singular may spell out its number, so `count` is optional there. */
function getPlaceholders(key, message) {
  const names = new Set([...message.matchAll(/\{\{(.+?)\}\}/g)].map((match) => match[1]));
  if (key.endsWith('_one')) names.delete('count');
  return [...names].sort();
}

describe.each(Object.keys(resources))('%s', (language) => {
  const { pluralCategories } = new Intl.PluralRules(getLanguageTag(language)).resolvedOptions();

  describe.each(areas)('%s', (area) => {
    const spanishMessages = new Map(flattenMessages(resources.es[area]));
    const messages = flattenMessages(resources[language][area]);

    it('has exactly the Spanish keys, with every plural form of the language', () => {
      const expectedKeys = [...spanishMessages.keys()].flatMap((key) =>
        PLURAL_SUFFIX.test(key)
          ? pluralCategories.map((category) => key.replace(PLURAL_SUFFIX, `_${category}`))
          : [key],
      );

      expect(messages.map(([key]) => key).sort()).toEqual([...new Set(expectedKeys)].sort());
    });

    it('has the placeholders of the Spanish messages', () => {
      const actual = messages.map(([key, message]) => [key, getPlaceholders(key, message)]);
      const expected = messages.map(([key]) => [
        key,
        getPlaceholders(key, spanishMessages.get(key) ?? ''),
      ]);

      expect(Object.fromEntries(actual)).toEqual(Object.fromEntries(expected));
    });

    it('has no empty message', () => {
      expect(messages.filter(([, message]) => message.trim() === '')).toEqual([]);
    });
  });
});

describe('selectLanguage', () => {
  it("selects the first supported language of the phone's list", () => {
    expect(selectLanguage(['de', null, 'gl', 'en'])).toBe('gl');
  });

  it('selects Spanish when none is supported', () => {
    expect(selectLanguage(['de'])).toBe('es');
  });
});
