import { readFileSync } from 'node:fs';

import { expect } from '@playwright/test';

import { buildTextPattern } from './buildTextPattern.mjs';
import { captureState } from './captureState.mjs';
import { scaleFonts } from './pageScripts.mjs';

export const { password } = JSON.parse(readFileSync('dev/seed/logins.json'));

const LABEL_KEYS = { '.': 'keypad.decimalSign', '*': 'keypad.times' };

/** Operates the app at phone size in any language. Each `key` is a translation key. */
export class ScenarioDriver {
  constructor(page, { language, fontScale, previewUrl, tenantHost }) {
    Object.assign(this, { page, language, fontScale, previewUrl, tenantHost });
  }

  async loadApp(queryString = '') {
    await this.page.goto(`${this.previewUrl}${queryString}`);
    await this.page.evaluate(scaleFonts, this.fontScale);
  }

  buildPattern(key, values) {
    return buildTextPattern(this.language, key, values);
  }

  getField(key) {
    const label = new RegExp(`^${this.buildPattern(key)}$`);
    return this.page.getByLabel(label).filter({ visible: true });
  }

  /** A name can continue after the text, with a badge's count or a row's second line. */
  async pressControl(role, key, values) {
    const name = new RegExp(`^${this.buildPattern(key, values)}($|,? )`);
    await this.page.getByRole(role, { name }).first().click();
  }

  async pressButton(key, values) {
    await this.pressControl('button', key, values);
  }

  /** `name` is text from the ERP, which is not translated. */
  async pressRow(name) {
    await this.page.getByRole('button', { name }).first().click();
  }

  async openMenuEntry(key) {
    await this.pressButton('menu.title');
    await this.pressControl('menuitem', key);
  }

  async waitForText(key, values) {
    const pattern = new RegExp(this.buildPattern(key, values));
    const texts = this.page
      .getByText(pattern)
      .or(this.page.getByLabel(pattern));
    await texts.filter({ visible: true }).first().waitFor();
  }

  /** Captures the state as soon as it shows the text of `key`. */
  async captureState(stateName, key, values) {
    await this.waitForText(key, values);
    await captureState(this.page, stateName);
  }

  async dismissToast() {
    await this.page
      .getByTestId('toastAnimatedContainer')
      .getByRole('alert')
      .evaluateAll(toasts => toasts.forEach(toast => toast.click()));
  }

  async scanCode(code) {
    await expect(this.page.getByTestId('wedge-input')).toBeFocused();
    await this.page.keyboard.insertText(code);
    await this.page.keyboard.press('Enter');
  }

  async setIsOnline(isOnline) {
    await this.page.context().setOffline(!isOnline);
  }

  /** Holds requests to `url`. Returns a function that sends them, or with `isAborted` fails them. */
  async holdRequests(url) {
    const routes = [];
    let isHeld = true;
    await this.page.route(url, route =>
      isHeld ? routes.push(route) : route.fallback(),
    );
    return async ({ isAborted = false } = {}) => {
      isHeld = false;
      if (isAborted) {
        await this.page.route(url, route => route.abort());
      }
      await Promise.all(
        routes.map(route => (isAborted ? route.abort() : route.fallback())),
      );
    };
  }

  /** Captures the loading and error states of the screen that `openScreen` opens, then retries. */
  async captureLoadingStates(screenName, url, openScreen) {
    const releaseRequests = await this.holdRequests(url);
    await openScreen();
    await this.captureState(`${screenName}-loading`, 'common.loading');
    await releaseRequests({ isAborted: true });
    await this.captureState(`${screenName}-error`, 'common.loadFailed');
    await this.page.unroute(url);
  }

  async signIn(username, overrides = {}) {
    const values = { tenantHost: this.tenantHost, username, password };
    for (const [name, text] of Object.entries({ ...values, ...overrides })) {
      await this.getField(`signIn.${name}`).fill(text);
    }
    await this.pressButton('signIn.submit');
  }

  async openWarehouse(username = 'operator') {
    await this.signIn(username);
    await this.pressRow('W01');
    await this.waitForText('binPicker.itemCount');
    await expect(this.page.getByRole('progressbar')).toHaveCount(0);
  }

  async openBin(code = 'B-07', username = 'operator') {
    await this.openWarehouse(username);
    await this.scanBinLabel(code);
  }

  async changeBin(code) {
    await this.pressButton('stockTake.changeBin');
    await this.waitForText('binPicker.title');
    await this.scanBinLabel(code);
  }

  async scanBinLabel(code) {
    await this.scanCode(code);
    await this.waitForText('stockTake.changeBin', { code });
  }

  async pressKeys(keys) {
    for (const key of String(keys)) {
      await (key in LABEL_KEYS
        ? this.pressButton(LABEL_KEYS[key])
        : this.page.getByRole('button', { name: key, exact: true }).click());
    }
  }

  /** Counts a line that is not the active one. */
  async countItem(number, keys) {
    await this.pressButton('stockTake.enterCount', { number });
    await this.pressKeys(keys);
    await this.pressButton('stockTake.saveCount');
  }

  async bookItem(number, keys, expectedState = 'booked') {
    await this.countItem(number, keys);
    await this.pressButton('stockTake.bookLine');
    const state = this.buildPattern(`stockTake.states.${expectedState}`);
    await this.page
      .getByLabel(new RegExp(`${number}, .*, ${state},`))
      .waitFor();
  }
}
