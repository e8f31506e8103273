import {spawn, spawnSync, type ChildProcess} from 'node:child_process';
import {once} from 'node:events';
import {createInterface} from 'node:readline';
import {setTimeout as delay} from 'node:timers/promises';

import {PROJECT_DIRECTORY} from './paths';
import {StackError} from './StackError';

const PREFIX_WIDTH = 13;
const OUTPUT_DRAIN_DELAY_MS = 100;
const POLL_INTERVAL_MS = 200;
const STARTUP_TIMEOUT_MS = 180_000;
const SHUTDOWN_TIMEOUT_MS = 15_000;

export interface Command {
  /** Prefixes each line of the output. */
  name: string;
  executable: string;
  args: string[];
  environment?: Record<string, string>;
  /** Defaults to the current user. */
  owner?: {uid: number; gid: number};
}

async function isUrlReady(url: string, signal: AbortSignal): Promise<boolean> {
  try {
    return (await fetch(url, {signal})).ok;
  } catch {
    return false;
  }
}

async function stopProcess(child: ChildProcess): Promise<void> {
  const killTimer = setTimeout(() => child.kill('SIGKILL'), SHUTDOWN_TIMEOUT_MS);
  child.kill('SIGTERM');
  await once(child, 'exit');
  clearTimeout(killTimer);
}

function listChildIds(parent: ChildProcess): number[] {
  const {stdout} = spawnSync('pgrep', ['-P', String(parent.pid)], {encoding: 'utf8'});
  return stdout.split('\n').filter(Boolean).map(Number);
}

function buildExitError(command: Command, status: number | string): StackError {
  return new StackError(`${command.name} exited with status=${status}.`);
}

/** Runs child processes with prefixed output and stops them together. */
export class ProcessSupervisor {
  private readonly children = new Map<ChildProcess, Command>();
  private readonly killedCommands = new Set<Command>();
  private readonly abortController = new AbortController();
  private isStdoutEnabled = false;
  private isStopping = false;

  /** Aborts when a service exits or `stopSignal` aborts. */
  readonly signal = this.abortController.signal;

  constructor(
    stopSignal?: AbortSignal,
    private readonly writeLine = (line: string) => console.error('%s', line),
  ) {
    stopSignal?.throwIfAborted();
    stopSignal?.addEventListener('abort', () => this.abortController.abort(stopSignal.reason));
  }

  /** Starts a process that is expected to run until `stopProcesses`. */
  startService(command: Command): void {
    this.runProcess(command).then(
      status => {
        if (!this.killedCommands.delete(command)) {
          this.abortController.abort(buildExitError(command, status));
        }
      },
      error => this.abortController.abort(error),
    );
  }

  /** Returns the ids of a service's process and of its workers. */
  listProcessIds(name: string): number[] {
    const [child] = this.getService(name);
    return [Number(child.pid), ...listChildIds(child)];
  }

  signalService(name: string, signal: NodeJS.Signals): void {
    const [child] = this.getService(name);
    child.kill(signal);
  }

  /** Ends a service without stopping the others, and returns the command that restarts it. */
  async killService(name: string, signal: NodeJS.Signals): Promise<Command> {
    const [child, command] = this.getService(name);
    this.killedCommands.add(command);
    if (signal === 'SIGKILL') {
      // A process cannot forward SIGKILL to its workers. SIGSTOP keeps it from replacing them.
      child.kill('SIGSTOP');
      listChildIds(child).forEach(workerId => process.kill(workerId, signal));
    }
    child.kill(signal);
    await once(child, 'exit');
    return command;
  }

  /** Runs a process that is expected to exit with status 0. */
  async runTask(command: Command): Promise<void> {
    const status = await Promise.race([this.runProcess(command), this.rejectOnAbort()]);
    if (status !== 0) {
      throw buildExitError(command, status);
    }
  }

  /** Until this call only stderr is printed, which hides the start-up banners. */
  enableStdout(): void {
    this.isStdoutEnabled = true;
  }

  async waitForUrl(url: string): Promise<void> {
    const timeoutSignal = AbortSignal.timeout(STARTUP_TIMEOUT_MS);
    while (!(await isUrlReady(url, AbortSignal.any([this.signal, timeoutSignal])))) {
      this.signal.throwIfAborted();
      if (timeoutSignal.aborted) {
        throw new StackError(`${url} was not ready within ${STARTUP_TIMEOUT_MS} ms.`);
      }
      await delay(POLL_INTERVAL_MS);
    }
  }

  /** Rejects with the reason of `signal` once it aborts. */
  async rejectOnAbort(): Promise<never> {
    if (!this.signal.aborted) {
      await once(this.signal, 'abort');
    }
    throw this.signal.reason;
  }

  async stopProcesses(): Promise<void> {
    this.isStopping = true;
    this.abortController.abort();
    await Promise.all([...this.children.keys()].map(stopProcess));
  }

  private getService(name: string): [ChildProcess, Command] {
    const service = [...this.children].find(([, command]) => command.name === name);
    if (!service) {
      throw new StackError(`No running service has name=${name}.`);
    }
    return service;
  }

  /** Resolves to the exit code, or to the name of the signal that ended the process. */
  private async runProcess(command: Command): Promise<number | string> {
    this.signal.throwIfAborted();
    const child = spawn(command.executable, command.args, {
      cwd: PROJECT_DIRECTORY,
      env: {...process.env, ...command.environment},
      stdio: ['ignore', 'pipe', 'pipe'],
      ...command.owner,
    });
    createInterface(child.stderr).on('line', line => this.printLine(command, line));
    createInterface(child.stdout).on('line', line => {
      if (this.isStdoutEnabled) {
        this.printLine(command, line);
      }
    });

    this.children.set(child, command);
    try {
      await once(child, 'exit');
    } finally {
      this.children.delete(child);
    }
    // The last lines can follow `exit`, and `close` never comes while an orphan holds the pipes.
    await delay(OUTPUT_DRAIN_DELAY_MS);
    return child.exitCode ?? String(child.signalCode);
  }

  private printLine(command: Command, line: string): void {
    if (line.trim() && !this.isStopping) {
      const prefix = `[${command.name}]`.padEnd(PREFIX_WIDTH);
      this.writeLine(`${prefix} ${line}`);
    }
  }
}
