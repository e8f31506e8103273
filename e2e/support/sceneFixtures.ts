import type {Page} from '@playwright/test';

import demoAccounts from '../../dev/demo_data/accounts.json';
import {test as baseTest} from './fixtures';
import type {Credentials} from './UserClient';

export {captureScene} from './captureScene';
export {expect} from './fixtures';

export function getDemoLogin(name: keyof typeof demoAccounts.logins): Credentials {
  return {email: demoAccounts.logins[name], password: demoAccounts.password};
}

/** Scenes share the demo data, so one scene must not clear the unread state of another. */
async function discardReadMarks(page: Page): Promise<void> {
  await page.route('**/read-position', route => route.fulfill({status: 204}));
  await page.routeWebSocket(/socket\.io/, pageSocket => {
    const serverSocket = pageSocket.connectToServer();
    pageSocket.onMessage(frame => {
      if (!frame.includes('["read:mark"')) {
        serverSocket.send(frame);
      }
    });
  });
}

export const test = baseTest.extend({
  preparePage: ({}, provide) => provide(discardReadMarks),
  consoleMonitor: async ({consoleMonitor}, provide) => {
    consoleMonitor.allowMessage(/\[Reanimated] Reduced motion setting is enabled/);
    await provide(consoleMonitor);
  },
});
