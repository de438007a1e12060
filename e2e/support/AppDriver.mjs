import { readFileSync } from 'node:fs';

import { expect } from '@playwright/test';

const logins = JSON.parse(readFileSync('dev/seed/logins.json'));

/** Operates the app in one browser page, as a user does. */
export class AppDriver {
  static async openApp(page, previewUrl, tenantHost) {
    page.on('pageerror', error => {
      throw error;
    });
    await page.goto(previewUrl);
    return new AppDriver(page, tenantHost);
  }

  constructor(page, tenantHost) {
    this.page = page;
    this.tenantHost = tenantHost;
  }

  getText(text) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  getButton(name) {
    return this.page.getByRole('button', { name, exact: true });
  }

  getField(label) {
    return this.page
      .getByLabel(label, { exact: true })
      .filter({ visible: true });
  }

  async pressButton(name) {
    await this.getButton(name).click();
  }

  async openMenuEntry(name) {
    await this.pressButton(/^Menu/);
    await this.page.getByRole('menuitem', { name }).click();
  }

  /** Types `code` and Enter as fast as a hardware scanner. */
  async scanCode(code) {
    await this.page.keyboard.type(`${code}\n`);
  }

  async setIsOnline(isOnline) {
    await this.page.context().setOffline(!isOnline);
  }

  async signIn(username, password = logins.password) {
    await this.getField('ERP address').fill(this.tenantHost);
    await this.getField('Username').fill(username);
    await this.getField('Password').fill(password);
    await this.pressButton('Sign in');
  }

  /** Signs in, chooses W01 and waits until its offline copy is complete. */
  async openWarehouse(username = 'operator') {
    await this.signIn(username);
    const lastCatalogPage = this.page.waitForResponse(
      async response =>
        response.url().includes('/catalog') &&
        response.ok() &&
        !(await response.json()).hasMore,
    );
    await this.pressButton(/W01/);
    await lastCatalogPage;
    await expect(this.getText('W01 – Choose a bin')).toBeVisible();
  }

  /** Signs in, opens a bin of W01 by its label and waits for its current stock. */
  async openBin(binCode = 'B-07', username = 'operator') {
    await this.openWarehouse(username);
    const stockResponse = this.page.waitForResponse(/\/bins\/.+\/stock/);
    await this.scanCode(binCode);
    await (await stockResponse).finished();
    await expect(this.getButton(`Change bin: ${binCode}`)).toBeVisible();
  }

  /** A line's name is "description, item number, count, state", then its system quantity. */
  getLine(itemNumber) {
    return this.getField(new RegExp(`, ${itemNumber}, `));
  }

  async expectLine(itemNumber, expectedText, options) {
    await expect(this.getLine(itemNumber)).toHaveAccessibleName(
      new RegExp(`, ${expectedText},`),
      options,
    );
  }

  /** Opens the keypad of a line on a phone or a handheld. */
  async openKeypad(itemNumber) {
    await this.getLine(itemNumber).click();
    await this.pressButton(/^(Enter a quantity|Edit quantity)/);
  }

  async countItem(itemNumber, quantity) {
    await this.openKeypad(itemNumber);
    for (const key of String(quantity)) {
      await this.pressButton(key === '.' ? 'Decimal point' : key);
    }
    await this.pressButton('Save count');
  }

  /** Counts an item and presses "Book line". A large difference then awaits its confirmation. */
  async bookItem(itemNumber, quantity) {
    await this.countItem(itemNumber, quantity);
    await this.pressButton('Book line');
  }
}
