import {test as baseTest, expect, type BrowserContext, type Page} from '@playwright/test';

import {signIn} from './appActions';
import {ConsoleMonitor} from './ConsoleMonitor';
import {readStackUrls} from './stackUrls';
import {TestOrg} from './TestOrg';
import {UserClient, type Credentials} from './UserClient';

interface Fixtures {
  /** The test's own org, with one user for each role and no channels or loads. */
  org: TestOrg;
  createOrg(): Promise<TestOrg>;
  connectUser(credentials: Credentials): Promise<UserClient>;
  /** Opens the app as a separate phone, and signs in if `credentials` is given. */
  openApp(credentials?: Credentials): Promise<Page>;
  /** Runs on each page of `openApp` before the app loads. */
  preparePage(page: Page): Promise<void>;
  /** Fails the test on any page error or console warning that was not allowed. */
  consoleMonitor: ConsoleMonitor;
}

export const test = baseTest.extend<Fixtures>({
  createOrg: ({request}, provide) => provide(() => TestOrg.create(request)),

  org: async ({createOrg}, provide) => provide(await createOrg()),

  connectUser: async ({}, provide) => {
    const clients: UserClient[] = [];
    await provide(async credentials => {
      const client = await UserClient.connect(credentials);
      clients.push(client);
      return client;
    });
    await Promise.all(clients.map(client => client.close()));
  },

  consoleMonitor: async ({}, provide) => {
    const monitor = new ConsoleMonitor();
    await provide(monitor);
    expect(monitor.listUnexpectedMessages(), 'page errors and console warnings').toEqual([]);
  },

  preparePage: ({}, provide) => provide(async () => {}),

  openApp: async ({browser, consoleMonitor, preparePage}, provide) => {
    const contexts: BrowserContext[] = [];
    await provide(async credentials => {
      const context = await browser.newContext();
      contexts.push(context);
      consoleMonitor.watchContext(context);
      const page = await context.newPage();
      await preparePage(page);
      await page.goto(readStackUrls().preview);
      if (credentials) {
        await signIn(page, credentials);
      }
      return page;
    });
    await Promise.all(contexts.map(context => context.close()));
  },
});

export {expect};
