export class FakeDevice {
  appVersion = '1.0.0';
  uses24HourClock = true;
  backButtonListeners = [];

  constructor({ id, locales = ['en-US'] }) {
    this.id = id;
    this.locales = locales;
  }

  interceptBackButton(listener) {
    this.backButtonListeners.push(listener);
    return () =>
      this.backButtonListeners.splice(
        this.backButtonListeners.indexOf(listener),
        1,
      );
  }

  pressBackButton() {
    this.backButtonListeners.at(-1)();
  }
}
