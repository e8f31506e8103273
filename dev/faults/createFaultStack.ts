import {chmodSync, mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';

import {buildApiCommand, buildPythonCommand, buildServiceCommands} from '../runner/commands';
import {buildEnvironment} from '../runner/environment';
import {findFreePorts} from '../runner/ports';
import {ProcessSupervisor} from '../runner/ProcessSupervisor';
import {getStackUrls, LOOPBACK_ADDRESS, type StackOptions} from '../runner/StackOptions';
import {DatabaseReader} from './DatabaseReader';
import {LoadBalancer} from './LoadBalancer';
import {buildRedisCommand, preparePostgres} from './storageCommands';
import {waitUntil} from './waitUntil';

export type FaultStack = Awaited<ReturnType<typeof createFaultStack>>;

/** Two API processes behind a load balancer, with their own PostgreSQL and Redis. */
export async function createFaultStack(stopSignal: AbortSignal, writeLine: (line: string) => void) {
  const [postgresPort, redisPort, api, platform, mail, ...apiPorts] = await findFreePorts(7);
  const directory = mkdtempSync(join(tmpdir(), 'outgate_faults_'));
  // The postgres user must be able to reach its subdirectory.
  chmodSync(directory, 0o711);
  const options: StackOptions = {
    databaseUrl: `postgresql://postgres@${LOOPBACK_ADDRESS}:${postgresPort}/postgres`,
    redisUrl: `redis://${LOOPBACK_ADDRESS}:${redisPort}/0`,
    redisKeyPrefix: 'outgate',
    dataDirectory: directory,
    ports: {api, platform, mail, preview: 0, metro: 0},
    apiProcessCount: 1,
    previewMode: 'none',
    includeMetro: false,
    includeDemoData: false,
  };
  const environment = {...buildEnvironment(options), LOG_LEVEL: 'INFO'};
  const urls = getStackUrls(options, LOOPBACK_ADDRESS);
  const supervisor = new ProcessSupervisor(stopSignal, writeLine);
  const loadBalancer = new LoadBalancer(apiPorts);
  const database = new DatabaseReader(options.databaseUrl);

  async function startStorage(): Promise<void> {
    const postgresCommands = preparePostgres(join(directory, 'postgres'), postgresPort);
    supervisor.startService(buildRedisCommand(directory, redisPort));
    await supervisor.runTask(postgresCommands.initialize);
    supervisor.startService(postgresCommands.serve);
    await waitUntil('PostgreSQL answers', supervisor.signal, () => database.isReachable());
    await supervisor.runTask(
      buildPythonCommand('database', ['dev.database', 'create'], environment),
    );
  }

  async function waitUntilHealthy(): Promise<void> {
    for (const port of [platform, ...apiPorts]) {
      await supervisor.waitForUrl(`http://${LOOPBACK_ADDRESS}:${port}/health`);
    }
  }

  async function start(): Promise<void> {
    await loadBalancer.listen(api);
    await startStorage();
    const apiCommands = apiPorts.map((port, index) => ({
      ...buildApiCommand({...options, ports: {...options.ports, api: port}}, environment),
      name: `api ${index + 1}`,
    }));
    for (const command of [...apiCommands, ...buildServiceCommands(options, environment)]) {
      supervisor.startService(command);
    }
    await waitUntilHealthy();
  }

  async function stop(): Promise<void> {
    loadBalancer.close();
    await supervisor.stopProcesses();
    rmSync(directory, {recursive: true});
  }

  return {urls, supervisor, loadBalancer, database, start, stop, waitUntilHealthy};
}
