import { SECOND_MS } from '../domain/duration';
import { MAX_QUANTITY } from '../domain/quantity';
import { getMonotonicTime } from './getMonotonicTime';
import {
  KEY_DELAY_MS,
  KeystrokeBuffer,
  SCAN_TIMEOUT_MS,
  SUFFIX_PATTERN,
} from './KeystrokeBuffer';

const TYPED_CODE_TIMEOUT_MS = 10 * SECOND_MS;

const KEYPAD_TEXT_PATTERN = /^[\d.,+*]*$/;
const MAX_QUANTITY_LENGTH = String(MAX_QUANTITY).length;

/** Turns the wedge input's keystrokes into scans and keypad keys. */
export class KeystrokeDecoder {
  lastScanTime = -Infinity;
  timer = null;

  /** @param {import('./ScanRouter').ScanRouter} router */
  constructor(router) {
    this.router = router;
    this.buffer = new KeystrokeBuffer(code => router.isKnownCode(code));
  }

  addText(text) {
    const [firstPart, ...partsAfterSuffix] = text.split(SUFFIX_PATTERN);
    this.buffer.addText(firstPart);
    for (const part of partsAfterSuffix) {
      this.pressEnter();
      this.buffer.addText(part);
    }
    clearTimeout(this.timer);
    this.timer = setTimeout(() => this.flushText(), this.getTimeout());
  }

  pressBackspace() {
    if (this.router.acceptsKeys()) {
      this.flushText();
      this.router.sendKey('Backspace');
    } else {
      this.buffer.pressBackspace();
    }
  }

  pressEnter() {
    // A suffix can be two keys, such as CR and LF.
    const isAfterScan = getMonotonicTime() - this.lastScanTime < KEY_DELAY_MS;
    const code =
      this.buffer.findScan({ hasSuffix: true }) || this.findTypedCode();
    this.sendText(code);
    if (code === '' && !isAfterScan) {
      this.router.sendKey('Enter');
    }
  }

  /** Sends the pending text without an Enter: after a timeout, or a Tab that moved the focus. */
  flushText() {
    this.sendText(this.buffer.findScan({ hasSuffix: false }));
  }

  clearText() {
    clearTimeout(this.timer);
    this.buffer.clearText();
  }

  /** Sends `code`, which is the end of the pending text, as a scan, and the text before it as keys. */
  sendText(code) {
    const { text } = this.buffer;
    const typedText = text.slice(0, text.length - code.length);
    this.clearText();
    if (KEYPAD_TEXT_PATTERN.test(typedText)) {
      [...typedText].forEach(key => this.router.sendKey(key));
    }
    if (code.trim() !== '') {
      this.router.sendScan(code);
      this.lastScanTime = getMonotonicTime();
    }
  }

  getTimeout() {
    if (this.buffer.hasBurst()) {
      return SCAN_TIMEOUT_MS;
    }
    if (!this.router.acceptsKeys()) {
      return TYPED_CODE_TIMEOUT_MS;
    }
    return KEYPAD_TEXT_PATTERN.test(this.buffer.text)
      ? KEY_DELAY_MS
      : SCAN_TIMEOUT_MS;
  }

  /** Returns the pending text if it cannot be meant for a keypad, or ''. */
  findTypedCode() {
    const { text } = this.buffer;
    const isCode =
      !this.router.acceptsKeys() ||
      !KEYPAD_TEXT_PATTERN.test(text) ||
      (text.length > MAX_QUANTITY_LENGTH && this.router.isKnownCode(text));
    return isCode ? text : '';
  }
}
