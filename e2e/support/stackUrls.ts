import type {StackUrls} from '../../dev/runner/StackOptions';

/** Playwright's workers inherit the environment of the global setup. */
export function exportStackUrls(urls: StackUrls): void {
  process.env.OUTGATE_STACK_URLS = JSON.stringify(urls);
}

export function readStackUrls(): StackUrls {
  if (!process.env.OUTGATE_STACK_URLS) {
    throw new Error('OUTGATE_STACK_URLS is not set. Call readStackUrls inside a test.');
  }
  return JSON.parse(process.env.OUTGATE_STACK_URLS);
}
