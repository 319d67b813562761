import { TRANSLATIONS } from './index.js';

const flatten = (branch, prefix) =>
  typeof branch === 'string'
    ? [[prefix, branch]]
    : Object.entries(branch).flatMap(([key, child]) => flatten(child, `${prefix}.${key}`));

const placeholdersOf = (text) => [...new Set(text.match(/{{.*?}}/g))].sort();

// Spanish has a plural form for millions, which English lacks.
const outline = (language, area) =>
  Object.fromEntries(
    flatten(TRANSLATIONS[language][area], area)
      .filter(([key]) => !key.endsWith('_many'))
      .map(([key, text]) => [key, text.trim() === '' ? 'empty' : placeholdersOf(text)])
  );

test.each(Object.keys(TRANSLATIONS.en))(
  '%s has the same keys and placeholders in English and Spanish',
  (area) => {
    expect(outline('en', area)).not.toEqual({});
    expect(outline('es', area)).toEqual(outline('en', area));
  }
);
