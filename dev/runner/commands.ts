import {getDataPaths, getNodeBinaryPath, PYTHON_PATH} from './paths';
import type {Command} from './ProcessSupervisor';
import {getBindAddress, getStackUrls, LOOPBACK_ADDRESS, type StackOptions} from './StackOptions';

const CELERY_ARGUMENTS = ['celery', '--app=outgate.worker', '--quiet'];

export function buildPythonCommand(
  name: string,
  moduleArguments: string[],
  environment: Record<string, string>,
): Command {
  return {name, executable: PYTHON_PATH, args: ['-m', ...moduleArguments], environment};
}

function buildWorkerArguments(queue: string, concurrency: number): string[] {
  return [
    ...CELERY_ARGUMENTS,
    'worker',
    `--queues=${queue}`,
    `--hostname=${queue}@%h`,
    `--concurrency=${concurrency}`,
    '--without-gossip',
    '--without-heartbeat',
    '--without-mingle',
  ];
}

export function buildApiCommand(
  options: StackOptions,
  environment: Record<string, string>,
): Command {
  const moduleArguments = [
    'gunicorn',
    '--config=server/gunicorn.conf.py',
    `--bind=${getBindAddress(options)}:${options.ports.api}`,
    `--workers=${options.apiProcessCount}`,
    '--log-level=warning',
  ];
  return buildPythonCommand('api', moduleArguments, environment);
}

/** Returns the commands of the mock platform, the mail sink and Celery. */
export function buildServiceCommands(
  options: StackOptions,
  environment: Record<string, string>,
): Command[] {
  const {ports, dataDirectory} = options;
  const argumentsByName = {
    platform: ['dev.mock_platform'],
    mail: [
      'aiosmtpd',
      '--nosetuid',
      `--listen=${LOOPBACK_ADDRESS}:${ports.mail}`,
      '--class=aiosmtpd.handlers.Mailbox',
      getDataPaths(dataDirectory).mail,
    ],
    worker: buildWorkerArguments('default', 2),
    thumbnails: buildWorkerArguments('previews', 1),
    'text worker': buildWorkerArguments('text', 1),
    scheduler: [...CELERY_ARGUMENTS, 'beat'],
  };
  return Object.entries(argumentsByName).map(([name, moduleArguments]) =>
    buildPythonCommand(name, moduleArguments, environment),
  );
}

export function buildPreviewCommands(options: StackOptions) {
  const outputArgument = `--outDir=${getDataPaths(options.dataDirectory).previewBuild}`;
  const addressArguments = [
    `--host=${LOOPBACK_ADDRESS}`,
    `--port=${options.ports.preview}`,
    '--strictPort',
  ];

  function buildViteCommand(args: string[]): Command {
    return {
      name: 'preview',
      executable: getNodeBinaryPath('vite'),
      args: [...args, '--config=dev/preview/vite.config.mts', '--mode=development'],
      environment: {
        NODE_ENV: 'development',
        OUTGATE_SERVER_URL: getStackUrls(options, options.lanAddress).api,
      },
    };
  }

  return {
    watch: buildViteCommand(['dev', ...addressArguments, '--logLevel=warn']),
    build: buildViteCommand([
      'build',
      outputArgument,
      '--emptyOutDir',
      '--minify=false',
      '--logLevel=error',
    ]),
    serve: buildViteCommand(['preview', outputArgument, ...addressArguments]),
  };
}

export function buildMetroCommand(options: StackOptions): Command {
  return {
    name: 'metro',
    executable: getNodeBinaryPath('react-native'),
    args: [
      'start',
      `--port=${options.ports.metro}`,
      '--no-interactive',
      // Metro binds every interface by default.
      ...(options.lanAddress ? [] : [`--host=${LOOPBACK_ADDRESS}`]),
    ],
  };
}
