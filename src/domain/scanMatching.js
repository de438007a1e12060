import Big from 'big.js';

import { parseGs1Code } from './gs1';
import {
  listGtinForms,
  parseGtin,
  parseGtinWithAddOn,
  parseUpcE,
} from './gtin';
import { normalizeBarcode, parseScanText } from './scanText';

const MAX_CODE_LENGTH = 4096;
const EAN_8_SYMBOLOGY = ']E4';
const WEIGHT_UNIT = 'kg';

/**
 * @typedef {{type: 'item', itemId: string, quantity: number}} ItemMatch
 * @typedef {{type: 'ambiguous', matches: ItemMatch[]}} AmbiguousMatch
 * @typedef {{type: 'bin', binId: string}} BinMatch
 * @typedef {{type: 'unknown'}} NoMatch
 */

/** Barcodes are indexed only as stored. A scan looks up each form of its GTIN instead. */
export function buildScanIndex({ items, bins }) {
  const scanIndex = {
    itemsByBarcode: new Map(),
    itemsByNumber: new Map(),
    binsByCode: new Map(),
    binsByLabel: new Map(),
  };
  for (const item of items) {
    addEntry(scanIndex.itemsByNumber, normalizeName(item.number), item);
    for (const { code } of item.barcodes) {
      addEntry(scanIndex.itemsByBarcode, normalizeBarcode(code), item);
    }
  }
  for (const bin of bins) {
    addEntry(scanIndex.binsByCode, normalizeName(bin.code), bin);
    addEntry(scanIndex.binsByLabel, normalizeName(bin.label), bin);
  }
  return scanIndex;
}

/** @returns {ItemMatch | AmbiguousMatch | BinMatch | NoMatch} */
export function matchScan(scanIndex, code) {
  if (code.length > MAX_CODE_LENGTH) {
    return { type: 'unknown' };
  }
  const { symbology, data } = parseScanText(code);
  return (
    combineMatches(findByBarcode(scanIndex, normalizeBarcode(code))) ??
    combineMatches(findByBarcode(scanIndex, normalizeBarcode(data))) ??
    combineMatches(findByPlainGtin(scanIndex, data, symbology)) ??
    combineMatches(findByGs1Code(scanIndex, data)) ??
    combineMatches(findByItemNumber(scanIndex, data)) ??
    matchBin(scanIndex, data) ?? { type: 'unknown' }
  );
}

function normalizeName(name) {
  return name.trim().toUpperCase();
}

// Only a shared key has an array. One array per key would take 10 MB for 50,000 items.
function addEntry(entriesByKey, key, entry) {
  const storedValue = entriesByKey.get(key);
  if (Array.isArray(storedValue)) {
    storedValue.push(entry);
  } else if (key !== '') {
    entriesByKey.set(key, storedValue ? [storedValue, entry] : entry);
  }
}

function listEntries(entriesByKey, key) {
  return [entriesByKey.get(key) ?? []].flat();
}

function findByBarcode({ itemsByBarcode }, barcode, gs1Data) {
  return listEntries(itemsByBarcode, barcode).flatMap(item =>
    item.barcodes
      .filter(({ code }) => normalizeBarcode(code) === barcode)
      .map(({ packQty }) =>
        buildItemMatch(item, calculateQuantity(item, packQty, gs1Data)),
      ),
  );
}

function findByGtin(scanIndex, gtin, gs1Data) {
  return listGtinForms(gtin).flatMap(form =>
    findByBarcode(scanIndex, form, gs1Data),
  );
}

// Eight digits can be valid both as an EAN-8 and as a UPC-E, which are different GTINs.
function findByPlainGtin(scanIndex, data, symbology) {
  const digits = normalizeBarcode(data);
  return [
    parseGtin(digits),
    symbology === EAN_8_SYMBOLOGY ? null : parseUpcE(digits),
    parseGtinWithAddOn(digits),
  ]
    .filter(gtin => gtin !== null)
    .flatMap(gtin => findByGtin(scanIndex, gtin));
}

function findByGs1Code(scanIndex, data) {
  const gs1Data = parseGs1Code(data);
  return gs1Data ? findByGtin(scanIndex, gs1Data.gtin, gs1Data) : [];
}

function findByItemNumber({ itemsByNumber }, data) {
  const items = listEntries(itemsByNumber, normalizeName(data));
  return items.map(item => buildItemMatch(item, 1));
}

// A label that several bins share, such as "Floor", identifies none of them.
function matchBin({ binsByCode, binsByLabel }, data) {
  const name = normalizeName(data);
  const bins = listEntries(
    binsByCode.has(name) ? binsByCode : binsByLabel,
    name,
  );
  return bins.length === 1 ? { type: 'bin', binId: bins[0].id } : null;
}

function calculateQuantity(item, packQty, { count, netWeightKg } = {}) {
  const packedQty = new Big(packQty).times(count ?? 1).toNumber();
  const isWeighed = item.unit.toLowerCase() === WEIGHT_UNIT;
  return isWeighed ? (netWeightKg ?? packedQty) : packedQty;
}

function buildItemMatch(item, quantity) {
  return { type: 'item', itemId: item.id, quantity };
}

// An item that stores one GTIN in two forms is still one match.
function combineMatches(itemMatches) {
  const matchesByKey = new Map(
    itemMatches.map(match => [`${match.quantity} ${match.itemId}`, match]),
  );
  const matches = [...matchesByKey.values()];
  return matches.length > 1 ? { type: 'ambiguous', matches } : matches[0];
}
