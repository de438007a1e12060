import { getMonotonicTime } from './getMonotonicTime';

// Nobody types BURST_MIN_LENGTH keys in a row with gaps of at most BURST_MAX_GAP_MS.
const BURST_MAX_GAP_MS = 50;
const BURST_MIN_LENGTH = 3;
// A key that is followed by more input within this time can belong to the same scan.
export const KEY_DELAY_MS = 200;
// A scan that stalls for this time has ended without a suffix.
export const SCAN_TIMEOUT_MS = 1000;

export const SUFFIX_PATTERN = /[\t\n\r]/;

/** Text with the arrival time of each character, which tells a scan from typing. */
export class KeystrokeBuffer {
  text = '';
  times = [];

  /** `isKnownCode(code)` decides where the timing cannot. */
  constructor(isKnownCode) {
    this.isKnownCode = isKnownCode;
  }

  addText(text) {
    const time = getMonotonicTime();
    this.text += text;
    while (this.times.length < this.text.length) {
      this.times.push(time);
    }
  }

  pressBackspace() {
    this.text = this.text.slice(0, -1);
    this.times.pop();
  }

  clearText() {
    this.text = '';
    this.times = [];
  }

  hasBurst() {
    return findBurstStart(this.times) !== -1;
  }

  hasRecentKey() {
    return getMonotonicTime() - this.times.at(-1) < KEY_DELAY_MS;
  }

  /** Returns the end of `text` that is a scan, or ''. With `hasSuffix`, its suffix arrives now. */
  findScan({ hasSuffix }) {
    const times = hasSuffix ? [...this.times, getMonotonicTime()] : this.times;
    let start = findBurstStart(times);
    if (start === -1) {
      return '';
    }
    // The characters before a burst were either typed, or are the start of a scan that stalled.
    const burst = this.text.slice(start);
    if (start === 0 || this.isKnownCode(burst)) {
      return burst;
    }
    if (this.isKnownCode(this.text)) {
      return this.text;
    }
    while (start > 0 && times[start] - times[start - 1] < KEY_DELAY_MS) {
      start -= 1;
    }
    return this.text.slice(start);
  }
}

/** Returns the index at which the latest burst starts, or -1. Only SCAN_TIMEOUT_MS ends a burst. */
function findBurstStart(times) {
  let burstStart = -1;
  let runStart = 0;
  let isInBurst = false;
  for (let index = 1; index < times.length; index += 1) {
    const gapMs = times[index] - times[index - 1];
    if (gapMs > BURST_MAX_GAP_MS) {
      runStart = index;
      isInBurst = isInBurst && gapMs < SCAN_TIMEOUT_MS;
    } else if (!isInBurst && index - runStart + 1 >= BURST_MIN_LENGTH) {
      burstStart = runStart;
      isInBurst = true;
    }
  }
  return burstStart;
}
