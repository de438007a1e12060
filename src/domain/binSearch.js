import Fuse from 'fuse.js';

import { normalizeSearchText } from './searchText';

const TYPO_OPTIONS = { threshold: 0.4, ignoreLocation: true };
// A number or a short code with one other character is another bin, not a typo.
const CORRECTABLE_WORD_PATTERN = /^\D{4,20}$/;
// Splits "B-07" and "b07" into "b" and "07".
const TOKEN_PATTERN = /\d+|[^\d\s!-/:-@[-`{-~]+/g;

function listTokens(text) {
  return normalizeSearchText(text).match(TOKEN_PATTERN) ?? [];
}

// Each token has a space before it, so `includes(' b')` finds the tokens that start with "b".
function joinTokens(tokens) {
  return tokens.map(token => ` ${token}`).join('');
}

function removeLeadingZeros(text) {
  return text.replace(/ 0+(?=\d)/g, ' ');
}

export function buildBinIndex(bins) {
  const words = new Set();
  const entries = bins.map(bin => {
    const codeTokens = listTokens(bin.code);
    const tokens = [...codeTokens, ...listTokens(bin.label)];
    tokens.forEach(token => words.add(token));
    const code = joinTokens(codeTokens);
    const shortCode = removeLeadingZeros(code);
    return { bin, code, shortCode, text: shortCode + joinTokens(tokens) };
  });
  const correctableWords = [...words].filter(word =>
    CORRECTABLE_WORD_PATTERN.test(word),
  );
  return { entries, wordIndex: new Fuse(correctableWords, TYPO_OPTIONS) };
}

function findMatches(entries, tokens) {
  const code = joinTokens(tokens);
  const shortCode = removeLeadingZeros(code);
  const prefixes = tokens.map(token => joinTokens([token]));
  const conditions = [
    entry => entry.shortCode === shortCode,
    entry => entry.code.includes(code) || entry.shortCode.includes(code),
    entry => prefixes.every(prefix => entry.text.includes(prefix)),
  ];
  const matches = new Set(conditions.flatMap(test => entries.filter(test)));
  return [...matches].map(({ bin }) => bin);
}

function correctTypo(wordIndex, token) {
  if (!CORRECTABLE_WORD_PATTERN.test(token)) {
    return token;
  }
  return wordIndex.search(token, { limit: 1 })[0]?.item ?? token;
}

/**
 * Lists the bin whose code is `query`, then those whose code contains it, then those that have
 * all its words. Letter case, accents, separators and leading zeros are optional.
 */
export function searchBins({ entries, wordIndex }, query) {
  const tokens = listTokens(query);
  const bins = findMatches(entries, tokens);
  if (bins.length > 0) {
    return bins;
  }
  return findMatches(
    entries,
    tokens.map(token => correctTypo(wordIndex, token)),
  );
}
