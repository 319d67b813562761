import sanitize from 'sanitize-filename';

const NAMELESS = 'Twinlayer';

/** A file name that every system accepts, from any preset's name. `extension` has no dot. */
export function toFileName(name, extension) {
  const visible = name
    // A direction mark could disguise the extension, and half a surrogate pair has no address.
    .replace(/[\p{Bidi_Control}\p{Cs}]/gu, '')
    // A phone's files are named by address, in which these two have meanings.
    .replace(/[#%]/g, '_')
    // A leading dot would hide the file.
    .replace(/^[\s.]+|[\s.]+$/g, '');
  return `${sanitize(visible, { replacement: '_' }) || NAMELESS}.${extension}`;
}
