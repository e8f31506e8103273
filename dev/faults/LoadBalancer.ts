import {once} from 'node:events';
import {connect, createServer, type Socket} from 'node:net';
import {pipeline} from 'node:stream';

import {LOOPBACK_ADDRESS} from '../runner/StackOptions';

/** A round-robin TCP proxy whose connections can be cut. */
export class LoadBalancer {
  private readonly server = createServer({noDelay: true}, client => this.forwardClient(client));
  private readonly upstreamsByClient = new Map<Socket, Socket>();
  private connectionCount = 0;

  constructor(private readonly upstreamPorts: number[]) {}

  async listen(port: number): Promise<void> {
    await once(this.server.listen(port, LOOPBACK_ADDRESS), 'listening');
  }

  /** On the open connections, requests still arrive but their acks are lost. */
  discardResponses(): void {
    this.upstreamsByClient.forEach((upstream, client) => upstream.unpipe(client).resume());
  }

  cutConnections(): void {
    this.upstreamsByClient.forEach((_upstream, client) => client.destroy());
  }

  close(): void {
    this.server.close();
    this.cutConnections();
  }

  private forwardClient(client: Socket): void {
    const port = this.upstreamPorts[this.connectionCount++ % this.upstreamPorts.length];
    const upstream = connect({host: LOOPBACK_ADDRESS, port, noDelay: true});
    this.upstreamsByClient.set(client, upstream);
    pipeline(client, upstream, client, () => {
      this.upstreamsByClient.delete(client);
      upstream.destroy();
    });
  }
}
