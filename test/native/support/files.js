import { DOMParser } from '@xmldom/xmldom';
import fs from 'node:fs';
import path from 'node:path';

export const PROJECT_ROOT = path.resolve(__dirname, '../../..');

export const resolvePath = relativePath =>
  path.join(PROJECT_ROOT, relativePath);

export const fileExists = relativePath =>
  fs.existsSync(resolvePath(relativePath));

export const readText = relativePath =>
  fs.readFileSync(resolvePath(relativePath), 'utf8');

/** Returns the paths under `directory`, recursively, that end with `suffix`. */
export function listFiles(directory, suffix) {
  return fs
    .readdirSync(resolvePath(directory), { recursive: true })
    .map(file => path.join(directory, file))
    .filter(file => file.endsWith(suffix));
}

/** Returns the `tagName` elements of an XML file. Throws if it is malformed. */
export function readElements(relativePath, tagName) {
  const parser = new DOMParser({
    onError(level, message) {
      throw new Error(`XML ${level} in ${relativePath}: ${message}`);
    },
  });
  const xml = parser.parseFromString(readText(relativePath), 'text/xml');
  return Array.from(xml.getElementsByTagName(tagName));
}
