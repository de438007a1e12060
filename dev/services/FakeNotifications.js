/** Records notifications instead of showing them. */
export class FakeNotifications {
  isPermitted = true;
  shownNotifications = [];
  foregroundService = null;
  settingsOpenCount = 0;
  pressListeners = new Set();

  async requestPermission() {
    return this.isPermitted;
  }

  async hasPermission() {
    return this.isPermitted;
  }

  async openSettings() {
    this.settingsOpenCount += 1;
  }

  async showNotification(notification) {
    this.shownNotifications.push(notification);
  }

  onNotificationPress(listener) {
    this.pressListeners.add(listener);
    return () => this.pressListeners.delete(listener);
  }

  async startForegroundService(content) {
    this.foregroundService = content;
  }

  async stopForegroundService() {
    this.foregroundService = null;
  }

  pressNotification() {
    this.pressListeners.forEach(listener => listener());
  }
}
