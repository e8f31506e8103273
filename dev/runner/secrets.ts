import {randomBytes} from 'node:crypto';
import {existsSync, mkdirSync, readFileSync, writeFileSync} from 'node:fs';
import {dirname} from 'node:path';

const SECRET_NAMES = [
  'SECRET_KEY',
  'PLATFORM_API_KEY',
  'PLATFORM_WEBHOOK_SECRET',
  'OIDC_CLIENT_SECRET',
];

/** Returns the secrets in `path` by variable name, after generating any that it lacks. */
export function loadSecrets(path: string): Record<string, string> {
  const secrets: Record<string, string> = existsSync(path)
    ? JSON.parse(readFileSync(path, 'utf8'))
    : {};
  for (const name of SECRET_NAMES) {
    secrets[name] ??= randomBytes(32).toString('hex');
  }
  mkdirSync(dirname(path), {recursive: true});
  writeFileSync(path, JSON.stringify(secrets, null, 2), {mode: 0o600});
  return secrets;
}
