import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {createInterface} from 'node:readline';

import {PROJECT_DIRECTORY, PYTHON_PATH, SERVER_DIRECTORY} from '../runner/paths';

export interface EchoServer {
  url: string;
  disconnectSockets(): Promise<unknown>;
  stop(): Promise<unknown>;
}

export async function startEchoServer(): Promise<EchoServer> {
  const child = spawn(PYTHON_PATH, ['-m', 'dev.echo_server'], {
    cwd: PROJECT_DIRECTORY,
    env: {...process.env, PYTHONPATH: SERVER_DIRECTORY},
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const url = await new Promise<string>((resolve, reject) => {
    createInterface(child.stdout).once('line', resolve);
    child.once('error', reject);
    child.once('exit', status => reject(new Error(`dev.echo_server exited with status=${status}`)));
  });
  return {
    url,
    disconnectSockets: () => fetch(`${url}/disconnect`, {method: 'POST'}),
    stop() {
      child.kill();
      return once(child, 'exit');
    },
  };
}
