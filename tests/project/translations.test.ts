import * as messagesByFeature from '../../src/i18n/messages';

function flattenMessages(messages: object, prefix: string): [string, string][] {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string' ? [[`${prefix}.${key}`, value]] : flattenMessages(value, `${prefix}.${key}`),
  );
}

function listEntries(locale: 'en' | 'th') {
  return Object.entries(messagesByFeature).flatMap(([feature, messages]) => flattenMessages(messages[locale], feature));
}

test('Thai and English have the same keys', () => {
  const listKeys = (locale: 'en' | 'th') =>
    listEntries(locale)
      .map(([key]) => key)
      .sort();

  expect(listKeys('th')).toEqual(listKeys('en'));
});

test('Thai and English use the same placeholders', () => {
  // English may spell out the singular, which Thai does not have.
  const getPlaceholdersByKey = (locale: 'en' | 'th') =>
    Object.fromEntries(
      listEntries(locale)
        .filter(([key]) => !key.endsWith('_one'))
        .map(([key, text]) => [key, new Set(text.match(/{{\w+}}/g))]),
    );

  expect(getPlaceholdersByKey('th')).toEqual(getPlaceholdersByKey('en'));
});

test('no English sentence is left in the Thai text', () => {
  const untranslatedEntries = listEntries('th').filter(([, text]) => !/[ก-๙]/.test(text) && /[a-z]+ [a-z]+/.test(text));

  expect(untranslatedEntries).toEqual([]);
});
