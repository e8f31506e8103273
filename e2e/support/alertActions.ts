import {randomUUID} from 'node:crypto';

import type {Locator, Page} from '@playwright/test';

import type {TestOrg} from './TestOrg';

export function getNotification(page: Page): Locator {
  return page.getByRole('button', {name: /^Notification: /});
}

export async function openAlerts(page: Page): Promise<void> {
  await page.getByRole('button', {name: /^Alerts/}).click();
}

export function sendCustomerReply(org: TestOrg, fields: object = {}): Promise<void> {
  return org.putRecord(`/customer-replies/${randomUUID()}`, {
    customerId: org.customer.id,
    fromEmail: org.customer.email,
    subject: 'POD for DR-1008',
    body: 'Can you resend the POD for DR-1008?',
    ...fields,
  });
}
