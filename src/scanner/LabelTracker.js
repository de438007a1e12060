import { parseGtin, parseUpcE } from '../domain/gtin';
import { parseScanText } from '../domain/scanText';
import { getMonotonicTime } from './getMonotonicTime';

// A decoder misses frames, so a label has left the view only after it was absent for this time.
const ABSENCE_TIMEOUT_MS = 700;
// A longer gap means that the camera or the app was paused, which says nothing about the label.
const MAX_FRAME_INTERVAL_MS = 250;
// A camera that has just started reads nothing until it has focused.
const FOCUS_DURATION_MS = 1000;

// Cameras report one label as UPC-E, UPC-A or EAN-13 in different frames.
function getLabelKey(code) {
  const { data } = parseScanText(code);
  return parseUpcE(data) ?? parseGtin(data) ?? data;
}

/** Turns camera frames into scans: one label at a time, and each once until it has left the view. */
export class LabelTracker {
  // Each is `{key, absentMs, neighborKeys}`. A neighbor is a label that was in view with it.
  scannedLabels = [];
  lastFrameTime = 0;

  handleCameraStart() {
    this.scannedLabels.forEach(label => {
      label.absentMs = -FOCUS_DURATION_MS;
    });
  }

  /** Takes the `codes` of one frame, nearest to the center first. Returns the code to count, or null. */
  processFrame(codes) {
    const keys = codes.map(getLabelKey);
    this.updateScannedLabels(keys);
    const isBlocked = this.scannedLabels.some(
      ({ key, neighborKeys }) =>
        keys.includes(key) || neighborKeys.has(keys[0]),
    );
    if (codes.length === 0 || isBlocked) {
      return null;
    }
    this.scannedLabels.push({
      key: keys[0],
      absentMs: 0,
      neighborKeys: new Set(keys),
    });
    return codes[0];
  }

  updateScannedLabels(visibleKeys) {
    const time = getMonotonicTime();
    const elapsedMs = Math.min(
      time - this.lastFrameTime,
      MAX_FRAME_INTERVAL_MS,
    );
    this.lastFrameTime = time;
    for (const label of this.scannedLabels) {
      if (visibleKeys.includes(label.key)) {
        label.absentMs = 0;
        visibleKeys.forEach(key => label.neighborKeys.add(key));
      } else {
        label.absentMs += elapsedMs;
      }
    }
    this.scannedLabels = this.scannedLabels.filter(
      ({ absentMs }) => absentMs < ABSENCE_TIMEOUT_MS,
    );
  }
}
