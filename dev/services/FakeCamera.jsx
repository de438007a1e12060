import { FakeCameraView } from './FakeCameraView';

// More frames than the app needs to decide that a label has left the view.
const ABSENT_FRAME_COUNT = 9;

/** A camera whose `status` and visible codes are set by a test, or by pressing a sample label. */
export class FakeCamera {
  // The user's answer to the permission dialog.
  permissionResponse = 'granted';
  settingsOpenCount = 0;
  visibleCodes = [];
  recentFrames = [];
  queuedFrames = [];
  isActive = false;
  isTorchOn = false;

  constructor(status = 'granted') {
    this.status = status;
  }

  CameraView = props => <FakeCameraView camera={this} {...props} />;

  async getStatus() {
    return this.status;
  }

  async hasTorch() {
    return true;
  }

  async requestPermission() {
    this.status = this.permissionResponse;
    return this.status;
  }

  async openSettings() {
    this.settingsOpenCount += 1;
  }

  /** Sets the codes that each following frame reports. */
  showCodes(codes) {
    this.visibleCodes = codes;
  }

  /** Shows `code` for one frame, as soon as it has been out of view long enough to count again. */
  queueCode(code) {
    const isRecent = () =>
      [...this.recentFrames, ...this.queuedFrames]
        .slice(-ABSENT_FRAME_COUNT)
        .some(codes => codes.includes(code));
    while (isRecent()) {
      this.queuedFrames.push([]);
    }
    this.queuedFrames.push([code]);
  }

  /** Returns the codes of the next frame. */
  captureFrame() {
    const codes = this.queuedFrames.shift() ?? this.visibleCodes;
    this.recentFrames = [...this.recentFrames, codes].slice(
      -ABSENT_FRAME_COUNT,
    );
    return codes;
  }
}
