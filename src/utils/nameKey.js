import memoize from 'lodash/memoize.js';

/** Going through upper case also matches ß with ss, and a final sigma with the other one. */
export const foldCase = (text) => text.toUpperCase().toLowerCase();

/** The same for names that differ only in case, in spacing or in what can't be seen. */
export const toNameKey = memoize((name) =>
  foldCase(name.replace(/\p{Default_Ignorable_Code_Point}/gu, ''))
    .replace(/[\s\u2800]+/g, ' ')
    .trim()
    .normalize('NFC')
);
