import type {BrowserContext} from '@playwright/test';

// Chromium reports this error only while a test has taken the page offline.
const OFFLINE_ERROR_PATTERN = /net::ERR_INTERNET_DISCONNECTED/;
// Animations use the native driver, which exists on a phone but not in react-native-web.
const NATIVE_DRIVER_WARNING_PATTERN = /native animated module is missing/;

/** Collects the uncaught errors and the console errors and warnings of a test's pages. */
export class ConsoleMonitor {
  private readonly messages: string[] = [];
  private readonly allowedPatterns = [OFFLINE_ERROR_PATTERN, NATIVE_DRIVER_WARNING_PATTERN];

  watchContext(context: BrowserContext): void {
    context.on('weberror', event => this.messages.push(event.error().stack || `${event.error()}`));
    context.on('console', message => {
      if (['error', 'warning'].includes(message.type())) {
        this.messages.push(`${message.text()} (${message.location().url})`);
      }
    });
  }

  /** `pattern` is matched against a message's text followed by its URL. */
  allowMessage(pattern: RegExp): void {
    this.allowedPatterns.push(pattern);
  }

  /** Chromium logs a console error for every response with an error status. */
  allowHttpStatus(status: number): void {
    this.allowMessage(new RegExp(`responded with a status of ${status}`));
  }

  listUnexpectedMessages(): string[] {
    return this.messages.filter(
      message => !this.allowedPatterns.some(pattern => pattern.test(message)),
    );
  }
}
