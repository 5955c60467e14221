import { LANGUAGES } from '@/domain/settings/settings';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;
const NON_LATIN_LANGUAGES = ['ru', 'ar', 'hi', 'ja', 'zh'];
const PRODUCT_NAMES =
  /Waychime|GPS|OpenStreetMap|Mapbox|AirPods|Beats|iPhone|iOS|Android|Bluetooth|Wi-Fi/g;

const SIDE_WORDS = {
  en: { left: /(?<!time |have |it )\bleft\b/i, right: /\bright\b(?! now)/i },
  es: { left: /izquierd/i, right: /derech/i },
  fr: { left: /gauche/i, right: /droite/i },
  de: { left: /link/i, right: /recht/i },
  it: { left: /sinistr/i, right: /destr/i },
  pt: { left: /esquerd/i, right: /direit/i },
  nl: { left: /link/i, right: /rechts|rechter/i },
  pl: { left: /lew/i, right: /praw/i },
  ru: { left: /лев/i, right: /прав/i },
  tr: { left: /sol/i, right: /sağ/i },
  ar: { left: /يسار|يسر/, right: /يمين|يمن/ },
  hi: { left: /बा[एईयँं]/, right: /दा[एईयँंह]/ },
  ja: { left: /左/, right: /右/ },
  zh: { left: /左/, right: /右/ },
};

function flattenTexts(node, prefix = '') {
  return Object.entries(node).flatMap(([name, value]) =>
    typeof value === 'string' ? [[prefix + name, value]] : flattenTexts(value, `${prefix}${name}.`),
  );
}

function loadTexts(language) {
  return new Map(flattenTexts(jest.requireActual(`@/i18n/locales/${language}.json`)));
}

const englishTexts = loadTexts('en');

function getEnglishText(key) {
  return englishTexts.get(key.replace(PLURAL_SUFFIX, '_other'));
}

function listExpectedKeys(language) {
  const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
  const keys = [...englishTexts.keys()].flatMap((key) =>
    PLURAL_SUFFIX.test(key)
      ? pluralCategories.map((category) => key.replace(PLURAL_SUFFIX, `_${category}`))
      : [key],
  );
  return [...new Set(keys)].sort();
}

/** A form such as Arabic's dual names its number in the word, so `count` is optional there. */
function listPlaceholders(key, text) {
  const placeholders = [...new Set(text.match(/{{.+?}}/g))].sort();
  const isCountOptional = /_(zero|one|two)$/.test(key);
  return placeholders.filter((name) => !(isCountOptional && name.startsWith('{{count'))).join();
}

function listSides(language, text) {
  return ['left', 'right'].filter((side) => SIDE_WORDS[language][side].test(text)).join();
}

function hasLatinWords(text) {
  return /[A-Za-z]{4}/.test(text.replace(/{{.+?}}/g, '').replace(PRODUCT_NAMES, ''));
}

describe.each(LANGUAGES)('%s', (language) => {
  const findKeys = (isFaulty) =>
    [...loadTexts(language)].filter(([key, text]) => isFaulty(key, text)).map(([key]) => key);

  test('has every key, with every plural form of the language', () => {
    expect([...loadTexts(language).keys()].sort()).toEqual(listExpectedKeys(language));
  });

  test('has the placeholders of the English text', () => {
    const keys = findKeys(
      (key, text) => listPlaceholders(key, text) !== listPlaceholders(key, getEnglishText(key)),
    );

    expect(keys).toEqual([]);
  });

  test('names the same side as the English text', () => {
    const keys = findKeys((key, text) => {
      const expectedSides = listSides('en', getEnglishText(key));
      return expectedSides !== '' && listSides(language, text) !== expectedSides;
    });

    expect(keys).toEqual([]);
  });
});

test.each(NON_LATIN_LANGUAGES)('%s has no text left in English', (language) => {
  const keys = [...loadTexts(language)]
    .filter(([key, text]) => text === getEnglishText(key) && hasLatinWords(text))
    .map(([key]) => key);

  expect(keys).toEqual([]);
});
