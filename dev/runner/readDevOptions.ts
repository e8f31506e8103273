import {resolve} from 'node:path';

import {PROJECT_DIRECTORY} from './paths';
import {StackError} from './StackError';
import {getDatabaseUrl, getRedisUrl, type StackOptions} from './StackOptions';

const MAX_PORT = 65_535;
const HOST_PATTERN = /^[a-z\d.-]+$/;

function readPort(variableName: string, defaultPort: number): number {
  const value = process.env[variableName];
  const port = value ? Number(value) : defaultPort;
  if (!Number.isInteger(port) || port < 1 || port > MAX_PORT) {
    throw new StackError(`${variableName}="${value}" must be an integer from 1 to ${MAX_PORT}.`);
  }
  return port;
}

function readLanAddress(): string | undefined {
  const address = process.env.OUTGATE_LAN_ADDRESS?.trim().toLowerCase();
  if (address && !HOST_PATTERN.test(address)) {
    throw new StackError(
      `OUTGATE_LAN_ADDRESS="${address}" must be an IPv4 address or a host name, ` +
        'with no scheme or port.',
    );
  }
  return address || undefined;
}

/** Reads the options of `npm run dev` from the environment; dev/README.md lists the variables. */
export function readDevOptions(): StackOptions {
  return {
    databaseUrl: getDatabaseUrl(),
    redisUrl: getRedisUrl(),
    redisKeyPrefix: process.env.REDIS_KEY_PREFIX || 'outgate',
    dataDirectory: resolve(PROJECT_DIRECTORY, process.env.OUTGATE_DATA_DIRECTORY || '.data'),
    ports: {
      api: readPort('OUTGATE_API_PORT', 8000),
      platform: readPort('OUTGATE_PLATFORM_PORT', 8001),
      mail: readPort('OUTGATE_MAIL_PORT', 8025),
      metro: readPort('OUTGATE_METRO_PORT', 8081),
      preview: readPort('OUTGATE_PREVIEW_PORT', 5173),
    },
    lanAddress: readLanAddress(),
    apiProcessCount: 1,
    previewMode: 'watch',
    includeMetro: true,
    includeDemoData: true,
  };
}
