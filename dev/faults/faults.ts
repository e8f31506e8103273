import type {FaultStack} from './createFaultStack';

export interface Fault {
  name: string;
  /** Starts the outage, and returns the function that ends it. */
  inject(stack: FaultStack): Promise<() => void>;
}

function killService(serviceName: string, signal: NodeJS.Signals = 'SIGKILL'): Fault['inject'] {
  return async ({supervisor}) => {
    const command = await supervisor.killService(serviceName, signal);
    return () => supervisor.startService(command);
  };
}

export const REDIS_FREEZE: Fault = {
  name: 'Freeze Redis',
  async inject({supervisor}) {
    supervisor.signalService('redis', 'SIGSTOP');
    return () => supervisor.signalService('redis', 'SIGCONT');
  },
};

const CONNECTION_CUT: Fault = {
  name: 'Lose acks, then cut connections',
  async inject({loadBalancer}) {
    loadBalancer.discardResponses();
    return () => loadBalancer.cutConnections();
  },
};

/** Redis and PostgreSQL fail last, so that no later restart hides a process that stays broken. */
export const FAULTS: Fault[] = [
  {name: 'Kill an API process', inject: killService('api 1')},
  {name: 'Kill the scheduler', inject: killService('scheduler')},
  {name: 'Kill the worker', inject: killService('worker')},
  CONNECTION_CUT,
  REDIS_FREEZE,
  {name: 'Kill Redis', inject: killService('redis')},
  // SIGQUIT skips the shutdown checkpoint, so the restart is a crash recovery.
  {name: 'Crash PostgreSQL', inject: killService('postgres', 'SIGQUIT')},
];
