import { readFileSync } from 'node:fs';

import { expect, test } from './support/fixtures.mjs';

const logins = JSON.parse(readFileSync('dev/seed/logins.json'));
// Every JSON Web Token starts with these characters.
const TOKEN_PREFIX = 'eyJ';

async function readDeviceStorage(app) {
  return JSON.stringify(
    await app.page.context().storageState({ indexedDB: true }),
  );
}

test('acceptance 1: a wrong password shows an error and stores no token', async ({
  app,
}) => {
  await app.signIn('operator', 'wrong password');

  await expect(app.getText('Wrong username or password')).toBeVisible();
  expect(await readDeviceStorage(app)).not.toContain(TOKEN_PREFIX);
});

test('acceptance 2: a user without warehouses is told so', async ({ app }) => {
  await app.signIn('unassigned');

  await expect(
    app.getText('No warehouses assigned to your account'),
  ).toBeVisible();
});

test('a user without a warehouse role cannot sign in', async ({ app }) => {
  await app.signIn('office');

  await expect(app.getText('Account lacks warehouse permission')).toBeVisible();
});

test('signing out removes the stored token', async ({ app }) => {
  await app.signIn('operator');
  await app.openMenuEntry('Settings');
  expect(await readDeviceStorage(app)).toContain(TOKEN_PREFIX);

  await app.pressButton('Sign out');
  await expect(app.getText('Sign out?')).toBeVisible();
  await app.pressButton('Sign out');

  await expect(app.getButton('Sign in')).toBeVisible();
  expect(await readDeviceStorage(app)).not.toContain(TOKEN_PREFIX);
});

test("after the ERP's session has ended, the password alone resumes the screen", async ({
  app,
  erp,
}) => {
  await app.openWarehouse();
  await erp.setFault('expired_session');
  await app.page.reload();
  await expect(app.getText('Session expired')).toBeVisible();

  await app.getField('Password').click();
  await app.page.keyboard.type(`${logins.password}\n`, { delay: 20 });

  await expect(app.getText('Session expired')).toBeHidden();
  await expect(app.getText('W01 – Choose a bin')).toBeVisible();
});
