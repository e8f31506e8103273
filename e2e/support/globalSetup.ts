import type {FullConfig} from '@playwright/test';

import {startTemporaryStack} from '../../dev/runner/startTemporaryStack';
import {exportStackUrls} from './stackUrls';

/** Starts one stack for the whole run and returns its teardown. */
export default async function startTestStack(config: FullConfig): Promise<() => Promise<void>> {
  const stack = await startTemporaryStack({
    apiProcessCount: 2,
    previewMode: 'build',
    includeDemoData: Boolean(config.metadata.includeDemoData),
  });
  exportStackUrls(stack.urls);
  return stack.stop;
}
