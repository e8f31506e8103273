/** Entry point of `npm run dev`. */
import {parseArgs} from 'node:util';

import {checkPrerequisites} from './checkPrerequisites';
import {formatSummary} from './formatSummary';
import {readDevOptions} from './readDevOptions';
import {StackError} from './StackError';
import {deleteStackData, startStack} from './startStack';

async function runDevStack(stopSignal: AbortSignal): Promise<void> {
  const {values: flags} = parseArgs({
    options: {'no-metro': {type: 'boolean'}, reset: {type: 'boolean'}},
  });
  const options = {...readDevOptions(), includeMetro: !flags['no-metro']};
  if (flags.reset) {
    // The port check prevents deleting the data of a running stack.
    await checkPrerequisites(options);
    await deleteStackData(options);
  }

  console.log('Starting Outgate…');
  const stack = await startStack(options, stopSignal);
  console.log(`\n${formatSummary(options)}\n`);
  await stack.rejectOnFailure().finally(stack.stop);
}

const stopController = new AbortController();
for (const signalName of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
  process.on(signalName, () => stopController.abort());
}

runDevStack(stopController.signal).catch(error => {
  if (!stopController.signal.aborted) {
    console.error(error instanceof StackError ? error.message : error);
    process.exitCode = 1;
  }
});
