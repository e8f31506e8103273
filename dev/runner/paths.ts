import {join, resolve} from 'node:path';

export const PROJECT_DIRECTORY = resolve(__dirname, '../..');
export const SERVER_DIRECTORY = join(PROJECT_DIRECTORY, 'server');
export const PYTHON_PATH = join(SERVER_DIRECTORY, '.venv/bin/python');

export function getNodeBinaryPath(name: string): string {
  return join(PROJECT_DIRECTORY, 'node_modules/.bin', name);
}

/** Everything that a stack writes into `dataDirectory`. */
export function getDataPaths(dataDirectory: string) {
  return {
    files: join(dataDirectory, 'files'),
    mail: join(dataDirectory, 'mail'),
    platformState: join(dataDirectory, 'mock_platform.json'),
    previewBuild: join(dataDirectory, 'preview'),
    secrets: join(dataDirectory, 'secrets.json'),
  };
}
