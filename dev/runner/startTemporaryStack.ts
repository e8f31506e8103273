import {randomBytes} from 'node:crypto';
import {rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';

import {findFreePorts} from './ports';
import {PrerequisiteError} from './StackError';
import {getDatabaseUrl, getRedisUrl, type StackOptions} from './StackOptions';
import {deleteStackData, startStack, type Stack} from './startStack';

type TemporaryStackOptions = Partial<
  Pick<StackOptions, 'apiProcessCount' | 'includeDemoData' | 'previewMode' | 'redisUrl'>
>;

async function buildOptions(overrides: TemporaryStackOptions): Promise<StackOptions> {
  const name = `outgate_test_${randomBytes(8).toString('hex')}`;
  const databaseUrl = new URL(getDatabaseUrl());
  databaseUrl.pathname = `/${name}`;
  const [api, platform, mail, preview, metro] = await findFreePorts(5);
  return {
    databaseUrl: databaseUrl.href,
    redisUrl: getRedisUrl(),
    redisKeyPrefix: name,
    dataDirectory: join(tmpdir(), name),
    ports: {api, platform, mail, preview, metro},
    apiProcessCount: 1,
    previewMode: 'none',
    includeMetro: false,
    includeDemoData: false,
    ...overrides,
  };
}

/** Starts a stack on free ports, with a database, key prefix and directory that `stop` deletes. */
export async function startTemporaryStack(overrides: TemporaryStackOptions = {}): Promise<Stack> {
  const options = await buildOptions(overrides);

  async function deleteData(): Promise<void> {
    await deleteStackData(options);
    rmSync(options.dataDirectory, {recursive: true});
  }

  try {
    const stack = await startStack(options);
    return {...stack, stop: () => stack.stop().then(deleteData)};
  } catch (error) {
    // Nothing is created before the prerequisites are met.
    if (!(error instanceof PrerequisiteError)) {
      await deleteData();
    }
    throw error;
  }
}
