import { FakeCameraView } from './FakeCameraView';

/** A camera whose `status` and visible codes are set by a test, or by pressing a sample label. */
export class FakeCamera {
  // The user's answer to the permission dialog.
  permissionResponse = 'granted';
  settingsOpenCount = 0;
  visibleCodes = [];
  isActive = false;
  isTorchOn = false;

  constructor(status = 'granted') {
    this.status = status;
  }

  CameraView = props => <FakeCameraView camera={this} {...props} />;

  async getStatus() {
    return this.status;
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
}
