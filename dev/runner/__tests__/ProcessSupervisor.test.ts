import {findFreePorts, isPortFree} from '../ports';
import {ProcessSupervisor} from '../ProcessSupervisor';

function buildNodeCommand(name: string, script: string) {
  return {name, executable: process.execPath, args: ['--eval', script]};
}

beforeAll(() => jest.useRealTimers());

test('a failed task is reported with its name and status', async () => {
  const task = new ProcessSupervisor().runTask(buildNodeCommand('database', 'process.exit(3)'));

  await expect(task).rejects.toThrow('database exited with status=3.');
});

test('a service that exits is a failure even with status 0', async () => {
  const supervisor = new ProcessSupervisor();

  supervisor.startService(buildNodeCommand('api', 'process.exit(0)'));

  await expect(supervisor.rejectOnAbort()).rejects.toThrow('api exited with status=0.');
});

test('stopping ends a running service', async () => {
  const supervisor = new ProcessSupervisor();
  const [port] = await findFreePorts(1);
  const script = `http.createServer((_, response) => response.end()).listen(${port}, '127.0.0.1')`;
  supervisor.startService(buildNodeCommand('api', script));
  await supervisor.waitForUrl(`http://127.0.0.1:${port}`);

  await supervisor.stopProcesses();

  expect(await isPortFree(port, '127.0.0.1')).toBe(true);
});
