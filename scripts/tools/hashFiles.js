import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';

/** One hash of these files' names and contents. */
export function hashFiles(files) {
  const hash = createHash('sha256');
  for (const file of files) hash.update(file).update(readFileSync(file));
  return hash.digest('hex');
}
