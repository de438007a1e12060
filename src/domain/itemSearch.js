import { matchScan } from './scanMatching';
import { normalizeSearchText } from './searchText';
import { buildVocabulary, listCorrections } from './typoCorrection';

const MAX_SEARCH_RESULTS = 50;

const MAX_QUERY_LENGTH = 200;
const MAX_MISSPELLED_TERM_COUNT = 3;
// One native substring search rules out a whole block, which is far quicker than a loop over items.
const BLOCK_SIZE = 32;
// The punctuation inside a term such as "1.5" or "6204-2RS" stays.
const OUTER_PUNCTUATION_PATTERN = /^[,.;:!?()"]+|[,.;:!?()"]+$/g;

/** `scanIndex` is the result of `buildScanIndex` for the same `items`. */
export function buildSearchIndex({ items, scanIndex }) {
  const entries = items.map(item => ({
    item,
    text: normalizeSearchText(` ${item.number} ${item.description}`),
  }));
  const blocks = buildBlocks(entries);
  return {
    scanIndex,
    blocks,
    entriesById: new Map(entries.map(entry => [entry.item.id, entry])),
    vocabulary: buildVocabulary(blocks.map(({ text }) => text)),
  };
}

/**
 * Finds items by barcode, number or the words of their description. An exact barcode or number
 * comes first, then the items of `binItemIds`, then the others.
 *
 * @returns {{items: object[], hasMore: boolean}} At most MAX_SEARCH_RESULTS items.
 */
export function searchItems(searchIndex, query, binItemIds = []) {
  const entries = new Set(findExactEntries(searchIndex, query));
  const terms = splitQuery(query);
  // An exact barcode or number is not a misspelling.
  const spellingLists =
    entries.size > 0
      ? terms.map(term => [term])
      : correctTerms(searchIndex, terms);
  if (terms.length > 0) {
    const binEntries = binItemIds
      .map(itemId => searchIndex.entriesById.get(itemId))
      .filter(entry => entry !== undefined);
    addMatchingEntries(entries, buildBlocks(binEntries), spellingLists);
    addMatchingEntries(entries, searchIndex.blocks, spellingLists);
  }
  return {
    items: [...entries].slice(0, MAX_SEARCH_RESULTS).map(({ item }) => item),
    hasMore: entries.size > MAX_SEARCH_RESULTS,
  };
}

function buildBlocks(entries) {
  const blocks = [];
  for (let start = 0; start < entries.length; start += BLOCK_SIZE) {
    const blockEntries = entries.slice(start, start + BLOCK_SIZE);
    const text = blockEntries.map(entry => entry.text).join('');
    blocks.push({ entries: blockEntries, text });
  }
  return blocks;
}

function splitQuery(query) {
  if (query.length > MAX_QUERY_LENGTH) {
    return [];
  }
  const terms = normalizeSearchText(query)
    .split(/\s+/)
    .map(term => term.replace(OUTER_PUNCTUATION_PATTERN, ''))
    .filter(term => term !== '');
  // The longest term is usually the rarest, so it rules out the most.
  return [...new Set(terms)].sort(
    (first, second) => second.length - first.length,
  );
}

function findExactEntries({ scanIndex, entriesById }, query) {
  const match = matchScan(scanIndex, query);
  return (match.matches ?? [match])
    .filter(({ type }) => type === 'item')
    .map(({ itemId }) => entriesById.get(itemId));
}

/** Returns the spellings to search for each term: itself if any item has it, or its corrections. */
function correctTerms({ blocks, vocabulary }, terms) {
  const misspelledTerms = terms
    .filter(term => !blocks.some(({ text }) => text.includes(term)))
    .slice(0, MAX_MISSPELLED_TERM_COUNT);
  return terms.map(term =>
    misspelledTerms.includes(term) ? listCorrections(vocabulary, term) : [term],
  );
}

/** Returns a predicate for an entry or a block whose text has one spelling of every term. */
function createMatcher(spellingLists) {
  return ({ text }) =>
    spellingLists.every(spellings =>
      spellings.some(spelling => text.includes(spelling)),
    );
}

/** Adds the matches in `blocks`. Those at the start of words come first: "nut" before "walnut". */
function addMatchingEntries(entries, blocks, spellingLists) {
  const isMatch = createMatcher(spellingLists);
  const isWordStartMatch = createMatcher(
    spellingLists.map(spellings => spellings.map(spelling => ` ${spelling}`)),
  );
  const otherMatches = [];
  for (const block of blocks) {
    const matcher =
      otherMatches.length > MAX_SEARCH_RESULTS ? isWordStartMatch : isMatch;
    if (entries.size <= MAX_SEARCH_RESULTS && matcher(block)) {
      for (const entry of block.entries.filter(matcher)) {
        if (isWordStartMatch(entry)) {
          entries.add(entry);
        } else {
          otherMatches.push(entry);
        }
      }
    }
  }
  otherMatches.forEach(entry => entries.add(entry));
}
