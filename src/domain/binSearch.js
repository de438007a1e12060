import { normalizeSearchText } from './searchText';
import { buildVocabulary, listCorrections } from './typoCorrection';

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
  const entries = bins.map(bin => {
    const codeTokens = listTokens(bin.code);
    const tokens = [...codeTokens, ...listTokens(bin.label)];
    const code = joinTokens(codeTokens);
    const shortCode = removeLeadingZeros(code);
    return { bin, code, shortCode, text: shortCode + joinTokens(tokens) };
  });
  return {
    entries,
    vocabulary: buildVocabulary(entries.map(({ text }) => text)),
  };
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

/**
 * Lists the bin whose code is `query`, then those whose code contains it, then those that have
 * all its words. Letter case, accents, separators and leading zeros are optional.
 */
export function searchBins({ entries, vocabulary }, query) {
  const tokens = listTokens(query);
  const bins = findMatches(entries, tokens);
  if (bins.length > 0) {
    return bins;
  }
  return findMatches(
    entries,
    tokens.map(token => listCorrections(vocabulary, token)[0] ?? token),
  );
}
