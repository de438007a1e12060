import Fuse from 'fuse.js';

const WORD_PATTERN = /[a-z\u00c0-\u1fff]{3,}/g;
// A term with a digit is a number or a barcode, for which a near miss is another item.
const CORRECTABLE_TERM_PATTERN = /^[a-z\u00c0-\u1fff]{4,32}$/;
const MAX_CANDIDATE_COUNT = 60;
const MAX_CORRECTION_COUNT = 4;
// One error for every four letters, anywhere in a word.
const FUSE_OPTIONS = {
  threshold: 0.25,
  ignoreLocation: true,
  includeScore: true,
};

/** Lists the distinct words of normalized `texts`. */
export function buildVocabulary(texts) {
  const words = new Set();
  for (const text of texts) {
    text.match(WORD_PATTERN)?.forEach(word => words.add(word));
  }
  return [...words].map(word => ({ word, letterMask: getLetterMask(word) }));
}

/** Lists what the normalized search `term` is probably a misspelling of. */
export function listCorrections(vocabulary, term) {
  if (!CORRECTABLE_TERM_PATTERN.test(term)) {
    return [];
  }
  const candidates = listCandidates(vocabulary, term);
  const results = new Fuse(candidates, FUSE_OPTIONS).search(term);
  const closestWords = results
    .filter(({ score }) => score === results[0].score)
    .map(({ item }) => item);
  // fuse.js counts two swapped letters as two errors, which is too many for a short word.
  const transpositions = listTranspositions(term);
  const isCorrection = word =>
    closestWords.includes(word) ||
    transpositions.some(transposition => word.includes(transposition));
  return candidates.filter(isCorrection).slice(0, MAX_CORRECTION_COUNT);
}

function listTranspositions(term) {
  return [...term.slice(1)].map(
    (nextLetter, index) =>
      term.slice(0, index) + nextLetter + term[index] + term.slice(index + 2),
  );
}

/* eslint-disable no-bitwise -- A word's letters are a bit set. */

// fuse.js takes seconds for a large vocabulary on a phone. It gets only the words that lack at
// most one letter of `term`, those with the most similar letters first.
function listCandidates(vocabulary, term) {
  const termMask = getLetterMask(term);
  const wordsByDistance = [];
  vocabulary.forEach(({ word, letterMask }) => {
    const missingLetters = termMask & ~letterMask;
    const lacksAtMostOneLetter = (missingLetters & (missingLetters - 1)) === 0;
    if (lacksAtMostOneLetter) {
      const distance =
        countBits(termMask ^ letterMask) + Math.abs(word.length - term.length);
      wordsByDistance[distance] ??= [];
      wordsByDistance[distance].push(word);
    }
  });
  return wordsByDistance.flat().slice(0, MAX_CANDIDATE_COUNT);
}

function getLetterMask(word) {
  let mask = 0;
  for (let index = 0; index < word.length; index += 1) {
    mask |= 1 << (word.charCodeAt(index) % 30);
  }
  return mask;
}

function countBits(mask) {
  let count = 0;
  for (let rest = mask; rest !== 0; rest &= rest - 1) {
    count += 1;
  }
  return count;
}

/* eslint-enable no-bitwise */
