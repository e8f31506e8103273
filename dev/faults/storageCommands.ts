import {execFileSync} from 'node:child_process';
import {chownSync, mkdirSync} from 'node:fs';
import {join} from 'node:path';

import type {Command} from '../runner/ProcessSupervisor';
import {LOOPBACK_ADDRESS} from '../runner/StackOptions';

function readOutput(executable: string, ...args: string[]): string {
  return execFileSync(executable, args, {encoding: 'utf8'}).trim();
}

/** PostgreSQL refuses to run as root. */
function findPostgresOwner(): Command['owner'] {
  if (process.getuid?.() !== 0) {
    return undefined;
  }
  const [uid, gid] = ['-u', '-g'].map(flag => Number(readOutput('id', flag, 'postgres')));
  return {uid, gid};
}

/** Creates `directory`, and returns the commands that initialize and serve a cluster in it. */
export function preparePostgres(directory: string, port: number) {
  const binaryDirectory = readOutput('pg_config', '--bindir');
  const owner = findPostgresOwner();
  mkdirSync(directory);
  if (owner) {
    chownSync(directory, owner.uid, owner.gid);
  }

  function buildCommand(program: string, ...args: string[]): Command {
    const executable = join(binaryDirectory, program);
    return {name: program, executable, args: ['-D', directory, ...args], owner};
  }

  return {
    initialize: buildCommand('initdb', '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--no-sync'),
    // The empty `-k` turns off the Unix socket.
    serve: buildCommand('postgres', '-h', LOOPBACK_ADDRESS, '-p', String(port), '-k', ''),
  };
}

/** Persistence is off, so a restart loses every queued message. */
export function buildRedisCommand(directory: string, port: number): Command {
  return {
    name: 'redis',
    executable: 'redis-server',
    args: ['--bind', LOOPBACK_ADDRESS, '--port', String(port), '--dir', directory, '--save', ''],
  };
}
