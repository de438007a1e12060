import { createSlice, isAnyOf, original } from '@reduxjs/toolkit';

import { addQuantities } from '../../domain/quantity';
import { openBin } from '../preferences/slice';
import { endSession } from '../session/slice';
import { EMPTY_BIN_COUNTS, getBinKey, replaceLine } from './binCounts';

const MAX_UNDO_STEPS = 200;

// This part of the state lasts only while a bin is open, and is not persisted.
const initialBinState = {
  activeItemId: null,
  // The undo history, oldest first: {itemId, previousLine, difference, source, editId, time}.
  changes: [],
  // {itemId, countedQty}, from a scan that counted until another line is activated or edited.
  lastScan: null,
  // {itemId, editId, entry}, while a count is being typed on the fixed keypad.
  keypadEdit: null,
  // {type: 'unknownCode', code}, {type: 'switchBin', binId}, {type: 'sharedBarcode', matches}
  // or {type: 'continueOrRecount'}.
  prompt: null,
  // {lineCount, skippedCount}, from a bulk booking until the next change.
  bulkBooking: null,
};

function updateBins(bins, lines, getNewLine) {
  const newBins = { ...bins };
  for (const line of lines) {
    const binKey = getBinKey(line);
    newBins[binKey] = replaceLine(
      newBins[binKey] ?? EMPTY_BIN_COUNTS,
      line.itemId,
      getNewLine(line),
    );
  }
  return Object.freeze(newBins);
}

function mergeChanges(earlier, later) {
  return {
    ...later,
    previousLine: earlier.previousLine,
    difference: addQuantities(earlier.difference, later.difference),
  };
}

// The reducers read `original(state)` and freeze their results, so that immer neither drafts
// nor traverses the lines.
const slice = createSlice({
  name: 'counts',
  initialState: { bins: {}, ...initialBinState },
  reducers: {
    setLines(state, { payload: lines }) {
      state.bins = updateBins(original(state).bins, lines, line => line);
    },
    removeLines(state, { payload: lines }) {
      state.bins = updateBins(original(state).bins, lines, () => null);
    },
    activateLine(state, { payload: itemId }) {
      state.activeItemId = itemId;
      state.lastScan = null;
      state.keypadEdit = null;
    },
    changeLine(state, { payload: { line, change } }) {
      const { bins, changes } = original(state);
      const lastChange = changes.at(-1);
      const isSameEdit =
        change.editId !== undefined &&
        change.editId === lastChange?.editId &&
        change.itemId === lastChange.itemId;
      state.changes = Object.freeze(
        isSameEdit
          ? [...changes.slice(0, -1), mergeChanges(lastChange, change)]
          : [...changes.slice(1 - MAX_UNDO_STEPS), change],
      );
      state.bins = updateBins(bins, [line], () => line);
      state.activeItemId = line.itemId;
      state.bulkBooking = null;
      state.lastScan =
        change.source === 'scan'
          ? { itemId: line.itemId, countedQty: line.countedQty }
          : null;
      if (change.editId !== state.keypadEdit?.editId) {
        state.keypadEdit = null;
      }
    },
    setKeypadEdit(state, { payload: keypadEdit }) {
      state.keypadEdit = keypadEdit;
    },
    removeChange(state, { payload: change }) {
      state.changes = original(state).changes.filter(other => other !== change);
      state.keypadEdit = null;
    },
    clearChanges(state, { payload: itemIds }) {
      const clearedIds = new Set(itemIds);
      state.changes = original(state).changes.filter(
        ({ itemId }) => !clearedIds.has(itemId),
      );
      state.keypadEdit = null;
    },
    showPrompt(state, { payload: prompt }) {
      state.prompt = prompt;
    },
    closePrompt(state) {
      state.prompt = null;
    },
    setBulkBooking(state, { payload: bulkBooking }) {
      state.bulkBooking = bulkBooking;
      state.activeItemId = null;
    },
  },
  extraReducers: builder => {
    builder.addMatcher(isAnyOf(openBin, endSession), state => {
      Object.assign(state, initialBinState);
    });
  },
});

export const {
  setLines,
  removeLines,
  activateLine,
  changeLine,
  setKeypadEdit,
  removeChange,
  clearChanges,
  showPrompt,
  closePrompt,
  setBulkBooking,
} = slice.actions;
export const countsReducer = slice.reducer;
