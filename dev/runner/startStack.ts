import {rmSync} from 'node:fs';

import {checkPrerequisites} from './checkPrerequisites';
import {
  buildApiCommand,
  buildMetroCommand,
  buildPreviewCommands,
  buildPythonCommand,
  buildServiceCommands,
} from './commands';
import {buildEnvironment} from './environment';
import {getDataPaths} from './paths';
import {ProcessSupervisor} from './ProcessSupervisor';
import {getStackUrls, type StackOptions, type StackUrls} from './StackOptions';

export interface Stack {
  urls: StackUrls;
  /** The server's settings, for running further Python commands against this stack. */
  environment: Record<string, string>;
  listProcessIds(serviceName: string): number[];
  /** Rejects when a process exits or the stop signal aborts. */
  rejectOnFailure(): Promise<never>;
  stop(): Promise<void>;
}

async function startServer(
  supervisor: ProcessSupervisor,
  options: StackOptions,
  {environment, urls}: Stack,
): Promise<void> {
  await supervisor.runTask(buildPythonCommand('database', ['dev.database', 'create'], environment));
  supervisor.startService(buildApiCommand(options, environment));
  buildServiceCommands(options, environment).forEach(command => supervisor.startService(command));
  await supervisor.waitForUrl(`${urls.api}/health`);
  await supervisor.waitForUrl(`${urls.platform}/health`);
  if (options.includeDemoData) {
    await supervisor.runTask(buildPythonCommand('demo data', ['dev.demo_data'], environment));
  }
}

async function startPreview(supervisor: ProcessSupervisor, options: StackOptions): Promise<void> {
  const commands = buildPreviewCommands(options);
  if (options.previewMode === 'build') {
    await supervisor.runTask(commands.build);
    supervisor.startService(commands.serve);
  } else {
    supervisor.startService(commands.watch);
  }
  await supervisor.waitForUrl(getStackUrls(options).preview);
}

async function startMetro(supervisor: ProcessSupervisor, options: StackOptions): Promise<void> {
  supervisor.startService(buildMetroCommand(options));
  await supervisor.waitForUrl(`${getStackUrls(options).metro}/status`);
}

/** Resolves when every process is ready. Stops them all if one fails or `stopSignal` aborts first. */
export async function startStack(options: StackOptions, stopSignal?: AbortSignal): Promise<Stack> {
  await checkPrerequisites(options);
  const supervisor = new ProcessSupervisor(stopSignal);
  const stack: Stack = {
    urls: getStackUrls(options),
    environment: buildEnvironment(options),
    listProcessIds: serviceName => supervisor.listProcessIds(serviceName),
    rejectOnFailure: () => supervisor.rejectOnAbort(),
    stop: () => supervisor.stopProcesses(),
  };

  try {
    await Promise.all([
      startServer(supervisor, options, stack),
      options.previewMode !== 'none' && startPreview(supervisor, options),
      options.includeMetro && startMetro(supervisor, options),
    ]);
  } catch (error) {
    await stack.stop();
    throw error;
  }
  supervisor.enableStdout();
  return stack;
}

/** Deletes the database, Redis keys and files of a stack that is not running. */
export async function deleteStackData(options: StackOptions): Promise<void> {
  const command = buildPythonCommand('cleanup', ['dev.runner.cleanup'], buildEnvironment(options));
  await new ProcessSupervisor().runTask(command);
  for (const path of Object.values(getDataPaths(options.dataDirectory))) {
    rmSync(path, {recursive: true, force: true});
  }
}
