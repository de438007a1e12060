/* global performance */
import { SECOND_MS } from '../domain/duration';

// Nobody types BURST_MIN_LENGTH keys in a row with gaps of at most BURST_MAX_GAP_MS.
const BURST_MAX_GAP_MS = 50;
const BURST_MIN_LENGTH = 3;
// A key is held back for this time, because it can be the first character of a scan.
export const KEY_DELAY_MS = 200;
// A scan that stalls for this time has ended without a suffix.
export const SCAN_TIMEOUT_MS = SECOND_MS;
const TYPED_CODE_TIMEOUT_MS = 10 * SECOND_MS;
// One digit more than the largest quantity has.
const MIN_GTIN_LENGTH = 8;

const SUFFIX_PATTERN = /[\t\n\r]/;
const KEYPAD_TEXT_PATTERN = /^[\d.,+*]*$/;

/** Separates a hardware scanner's keystrokes from a person's, by their timing. */
export class KeystrokeDecoder {
  text = '';
  // The arrival time of each character of `text`.
  times = [];
  lastScanTime = -Infinity;
  timer = null;

  /**
   * @param {object} listener
   * @param {(code: string) => void} listener.onScan
   * @param {(key: string) => void} listener.onKey
   * @param {() => boolean} listener.acceptsKeys While false, typed text and Enter is a scan.
   * @param {(code: string) => boolean} listener.isKnownCode Decides where timing cannot.
   */
  constructor(listener) {
    this.listener = listener;
  }

  addText(text) {
    const time = performance.now();
    for (const character of text.split('')) {
      if (SUFFIX_PATTERN.test(character)) {
        this.pressEnter();
      } else {
        this.text += character;
        this.times.push(time);
      }
    }
    clearTimeout(this.timer);
    this.timer = setTimeout(() => this.flushText(), this.getTimeout());
  }

  pressBackspace() {
    if (this.listener.acceptsKeys()) {
      this.flushText();
      this.listener.onKey('Backspace');
    } else {
      this.text = this.text.slice(0, -1);
      this.times.pop();
    }
  }

  pressEnter() {
    const time = performance.now();
    const scanStart = this.findScanStart([...this.times, time]);
    const isTyped = scanStart === this.text.length;
    this.emitText(isTyped && this.isTypedCode() ? 0 : scanStart);
    // A suffix can be two keys, such as CR and LF.
    const isSuffix = time - this.lastScanTime < KEY_DELAY_MS;
    if (!isSuffix && this.listener.acceptsKeys()) {
      this.listener.onKey('Enter');
    }
  }

  /** Emits the pending text without an Enter: after a timeout, or a Tab that moved the focus. */
  flushText() {
    this.emitText(this.findScanStart(this.times));
  }

  clearText() {
    clearTimeout(this.timer);
    this.text = '';
    this.times = [];
  }

  emitText(scanStart) {
    const typedText = this.text.slice(0, scanStart);
    const code = this.text.slice(scanStart);
    this.clearText();
    if (this.listener.acceptsKeys() && KEYPAD_TEXT_PATTERN.test(typedText)) {
      [...typedText].forEach(key => this.listener.onKey(key));
    }
    if (code.trim() !== '') {
      this.listener.onScan(code);
      this.lastScanTime = performance.now();
    }
  }

  getTimeout() {
    if (findBurstStart(this.times) !== -1) {
      return SCAN_TIMEOUT_MS;
    }
    if (!this.listener.acceptsKeys()) {
      return TYPED_CODE_TIMEOUT_MS;
    }
    return KEYPAD_TEXT_PATTERN.test(this.text) ? KEY_DELAY_MS : SCAN_TIMEOUT_MS;
  }

  /** Returns the index in `text` at which a scan starts, or the length of `text`. */
  findScanStart(times) {
    let index = findBurstStart(times);
    if (index === -1) {
      return this.text.length;
    }
    // The characters before a burst were either typed, or are the start of a scan that stalled.
    if (index === 0 || this.listener.isKnownCode(this.text.slice(index))) {
      return index;
    }
    if (this.listener.isKnownCode(this.text)) {
      return 0;
    }
    while (index > 0 && times[index] - times[index - 1] < KEY_DELAY_MS) {
      index -= 1;
    }
    return index;
  }

  isTypedCode() {
    const { text, listener } = this;
    return (
      !listener.acceptsKeys() ||
      !KEYPAD_TEXT_PATTERN.test(text) ||
      (text.length >= MIN_GTIN_LENGTH && listener.isKnownCode(text))
    );
  }
}

function findBurstStart(times) {
  let start = 0;
  for (let index = 1; index < times.length; index += 1) {
    if (times[index] - times[index - 1] > BURST_MAX_GAP_MS) {
      start = index;
    } else if (index - start + 1 >= BURST_MIN_LENGTH) {
      return start;
    }
  }
  return -1;
}
