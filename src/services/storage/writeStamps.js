/** By key, the stamp of its last write. On a phone no one else writes, so memory can hold them. */
export const writeStamps = new Map();
