import {spawnSync} from 'node:child_process';

import {PROJECT_DIRECTORY, PYTHON_PATH} from './paths';
import {isPortFree} from './ports';
import {PrerequisiteError} from './StackError';
import {getBindAddress, type StackOptions} from './StackOptions';

function listServerErrors({databaseUrl, redisUrl}: StackOptions): string[] {
  const {error, status, stdout, stderr} = spawnSync(
    PYTHON_PATH,
    ['-m', 'dev.runner.prerequisites'],
    {
      cwd: PROJECT_DIRECTORY,
      env: {...process.env, DATABASE_URL: databaseUrl, REDIS_URL: redisUrl},
      encoding: 'utf8',
    },
  );
  if (error || stderr.includes('ModuleNotFoundError')) {
    return ["The server's packages are missing. Run: poetry -C server install"];
  }
  return (status === 0 ? stdout : stderr).split('\n').filter(Boolean);
}

async function listPortErrors(options: StackOptions): Promise<string[]> {
  const {metro, preview, ...serverPorts} = options.ports;
  const requiredPorts = {
    ...serverPorts,
    ...(options.previewMode !== 'none' && {preview}),
    ...(options.includeMetro && {metro}),
  };
  const errors = [];
  for (const [name, port] of Object.entries(requiredPorts)) {
    if (!(await isPortFree(port, getBindAddress(options)))) {
      errors.push(`Port ${port} is in use. Free it, or set OUTGATE_${name.toUpperCase()}_PORT.`);
    }
  }
  return errors;
}

/** Throws a PrerequisiteError with one line for each missing prerequisite. */
export async function checkPrerequisites(options: StackOptions): Promise<void> {
  const errors = [...listServerErrors(options), ...(await listPortErrors(options))];
  if (errors.length > 0) {
    throw new PrerequisiteError(errors.join('\n'));
  }
}
