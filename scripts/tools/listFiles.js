import { readdirSync } from 'node:fs';
import path from 'node:path';
import { inProject } from './project.js';

/** Every file under a folder of the project, sorted, as absolute paths. */
export function listFiles(folder) {
  return readdirSync(inProject(folder), { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => path.join(entry.parentPath, entry.name))
    .sort();
}
