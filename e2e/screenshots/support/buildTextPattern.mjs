import { readFileSync } from 'node:fs';

const PLURAL_SUFFIX = /_(one|few|many|other)$/;

function escapePattern(text) {
  return String(text).replace(/[$()*+.?[\\\]^{|}]/g, '\\$&');
}

/** Returns the text of `key`, or each of its plural forms. */
function readTemplates(language, key) {
  const path = key.split('.');
  const name = path.pop();
  const group = path.reduce(
    (parent, groupName) => parent[groupName],
    JSON.parse(readFileSync(`src/i18n/locales/${language}.json`)),
  );
  return Object.keys(group)
    .filter(candidate => candidate.replace(PLURAL_SUFFIX, '') === name)
    .map(candidate => group[candidate]);
}

/** Returns the source of a regular expression for a translation. A value missing from `values` matches any text. */
export function buildTextPattern(language, key, values = {}) {
  const templates = readTemplates(language, key);
  if (templates.length === 0) {
    throw new Error(`The key ${key} has no text in language ${language}.`);
  }
  const buildValuePattern = name =>
    name in values ? escapePattern(values[name]) : '.+';
  const patterns = templates.map(template =>
    template.replace(/{{(\w+)[^}]*}}|[^{]+/g, (text, name) =>
      name ? buildValuePattern(name) : escapePattern(text),
    ),
  );
  return `(?:${patterns.join('|').replace(/\s/g, '\\s')})`;
}
