import {once} from 'node:events';
import {createServer, type AddressInfo, type Server} from 'node:net';

import {LOOPBACK_ADDRESS} from './StackOptions';

async function bindPort(port: number, address: string): Promise<Server> {
  const server = createServer().listen(port, address);
  await once(server, 'listening');
  return server;
}

async function releasePort(server: Server): Promise<number> {
  const {port} = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

export async function isPortFree(port: number, address: string): Promise<boolean> {
  try {
    await releasePort(await bindPort(port, address));
    return true;
  } catch {
    return false;
  }
}

/** Binds all ports before it releases any, so that they are distinct. */
export async function findFreePorts(count: number): Promise<number[]> {
  const servers = await Promise.all(
    Array.from({length: count}, () => bindPort(0, LOOPBACK_ADDRESS)),
  );
  return Promise.all(servers.map(releasePort));
}
