import Big from 'big.js';

import { parseGtin } from './gtin';
import { QUANTITY_DECIMAL_PLACES } from './quantity';

const GROUP_SEPARATOR = '\u001d';

// The application identifiers (AIs) that need no separator: GS1 General Specifications, 7.8.5.
const PREDEFINED_LENGTH_PATTERNS = [
  /^(00)(\d{18})/,
  /^(0[1-3])(\d{14})/,
  /^(1[1-9])(\d{6})/,
  /^(20)(\d{2})/,
  /^(3[1-6]\d\d)(\d{6})/,
  /^(41\d)(\d{13})/,
];
const BRACKETED_AI_PATTERN = /[([](\d{2,4})[)\]]/;
const URI_PATTERN = /^https?:\/\/[^/?#]+([^?#]*)\??([^#]*)/i;
const URI_PATH_GTIN_PATTERN = /\/(?:01|gtin)\/(\d{8,14})(?:\/|$)/i;

const COUNT_AIS = ['30', '37'];
const COUNT_PATTERN = /^\d{1,8}$/;
// Digits that also read as a count followed by a lot (10) or a serial number (21).
const JOINED_COUNT_PATTERN = /^0*[1-9]\d*(10|21)(?!0+$)\d{2,}$/;
const NET_WEIGHT_AI_PATTERN = /^310[0-5]$/;
const NET_WEIGHT_PATTERN = /^\d{6}$/;

/**
 * Parses a GS1 element string, bracketed or not, or a GS1 Digital Link URI.
 *
 * @returns {{gtin: string, count: number | null, netWeightKg: number | null} | null}
 *   null if `code` holds no valid GTIN, either its own (01) or that of its content (02).
 */
export function parseGs1Code(code) {
  const valuesByAi = new Map(listElements(code));
  const gtin = parseGtin(valuesByAi.get('01') ?? valuesByAi.get('02') ?? '');
  if (gtin === null) {
    return null;
  }
  return {
    gtin,
    count: readCount(valuesByAi),
    netWeightKg: readNetWeight(valuesByAi),
  };
}

/** Returns `[ai, value]` pairs. */
function listElements(code) {
  if (URI_PATTERN.test(code)) {
    return listUriElements(code);
  }
  if (code.search(BRACKETED_AI_PATTERN) === 0) {
    return listBracketedElements(code);
  }
  if (code.includes(GROUP_SEPARATOR)) {
    return code.split(GROUP_SEPARATOR).flatMap(listConcatenatedElements);
  }
  // Many scanners drop the separator, which joins a count with the element after it.
  return listConcatenatedElements(code).filter(
    ([ai, value]) =>
      !(COUNT_AIS.includes(ai) && JOINED_COUNT_PATTERN.test(value)),
  );
}

function listUriElements(uri) {
  const [, path, query] = URI_PATTERN.exec(uri);
  const attributes = query.split(/[&;]/).map(pair => pair.split('='));
  const gtin = URI_PATH_GTIN_PATTERN.exec(path)?.[1];
  return gtin ? [...attributes, ['01', gtin]] : attributes;
}

function listBracketedElements(code) {
  const [, ...parts] = code
    .replaceAll(GROUP_SEPARATOR, '')
    .replace(/\s/g, '')
    .split(BRACKETED_AI_PATTERN);
  const elements = [];
  for (let index = 0; index < parts.length; index += 2) {
    elements.push([parts[index], parts[index + 1]]);
  }
  return elements;
}

// An element of variable length takes the rest of `text`, so no part of a lot number is read as an AI.
function listConcatenatedElements(text) {
  const pattern = PREDEFINED_LENGTH_PATTERNS.find(each => each.test(text));
  if (!pattern) {
    return [[text.slice(0, 2), text.slice(2)]].filter(([ai]) =>
      COUNT_AIS.includes(ai),
    );
  }
  const [element, ai, value] = pattern.exec(text);
  return [[ai, value], ...listConcatenatedElements(text.slice(element.length))];
}

function readCount(valuesByAi) {
  const digits = valuesByAi.get('37') ?? valuesByAi.get('30') ?? '';
  return COUNT_PATTERN.test(digits) ? Number(digits) : null;
}

function readNetWeight(valuesByAi) {
  for (const [ai, digits] of valuesByAi) {
    if (NET_WEIGHT_AI_PATTERN.test(ai) && NET_WEIGHT_PATTERN.test(digits)) {
      const decimalPlaces = ai[3];
      return new Big(`${digits}e-${decimalPlaces}`)
        .round(QUANTITY_DECIMAL_PLACES)
        .toNumber();
    }
  }
  return null;
}
