import { matchScan } from '../domain/scanMatching';
import { selectScanIndex } from '../store/catalog/selectors';
import { reportError } from '../store/feedback/slice';

/** Delivers scans and keys to the newest prompt, or else to the focused screen. */
export class ScanRouter {
  receivers = { screen: [], prompt: [] };

  constructor(store) {
    this.store = store;
  }

  /** Adds a ref to `ScannerHandlers` to a `layer`. Returns a function that removes it. */
  addReceiver(layer, receiver) {
    this.receivers[layer] = [receiver, ...this.receivers[layer]];
    return () => {
      this.receivers[layer] = this.receivers[layer].filter(
        other => other !== receiver,
      );
    };
  }

  getHandlers() {
    const { prompt, screen } = this.receivers;
    return (prompt[0] ?? screen[0])?.current ?? {};
  }

  sendScan(code) {
    const { onScan } = this.getHandlers();
    if (onScan) {
      onScan(code);
    } else {
      this.store.dispatch(reportError(this.getRefusalTextKey()));
    }
  }

  sendKey(key) {
    this.getHandlers().onKey?.(key);
  }

  acceptsKeys() {
    return Boolean(this.getHandlers().onKey);
  }

  /** A label that drifts into the camera's view is not meant for a keypad or a question. */
  acceptsCameraScans() {
    const [prompt] = this.receivers.prompt;
    return prompt === undefined || Boolean(prompt.current.expectsScan);
  }

  isKnownCode(code) {
    const scanIndex = selectScanIndex(this.store.getState());
    return matchScan(scanIndex, code).type !== 'unknown';
  }

  getRefusalTextKey() {
    return this.receivers.prompt.length > 0
      ? 'scanner.notCountedInPrompt'
      : 'scanner.notCountedOnScreen';
  }
}
