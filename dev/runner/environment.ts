import {getDataPaths, SERVER_DIRECTORY} from './paths';
import {loadSecrets} from './secrets';
import {getBindAddress, getStackUrls, LOOPBACK_ADDRESS, type StackOptions} from './StackOptions';

/** Returns the settings of the server and the mock platform, by variable name. */
export function buildEnvironment(options: StackOptions): Record<string, string> {
  const paths = getDataPaths(options.dataDirectory);
  const urls = getStackUrls(options, options.lanAddress);
  // React Native sends the API URL that it connects to as the socket's Origin header.
  const loopbackOrigin = getStackUrls(options).api;
  return {
    ...loadSecrets(paths.secrets),
    PYTHONPATH: SERVER_DIRECTORY,
    PYTHONUNBUFFERED: '1',
    // Container images often set this, and each process then recompiles every library on start.
    PYTHONDONTWRITEBYTECODE: '',
    // CI containers run as root, where each Celery worker would print this five-line warning.
    PYTHONWARNINGS: "ignore:You're running the worker with superuser privileges",
    LOG_LEVEL: process.env.LOG_LEVEL || 'WARNING',
    DATABASE_URL: options.databaseUrl,
    REDIS_URL: options.redisUrl,
    REDIS_KEY_PREFIX: options.redisKeyPrefix,
    PUBLIC_URL: urls.api,
    BROWSER_ORIGINS: JSON.stringify([urls.preview, loopbackOrigin]),
    FILE_DIRECTORY: paths.files,
    MAIL_SERVER: LOOPBACK_ADDRESS,
    MAIL_PORT: String(options.ports.mail),
    PLATFORM_URL: urls.platform,
    OIDC_ISSUER: `${urls.platform}/oidc`,
    OIDC_CLIENT_ID: 'outgate',
    SSO_REDIRECT_URIS: JSON.stringify(['outgate://auth/sso', `${urls.preview}/sso-callback.html`]),
    MOCK_PLATFORM_HOST: getBindAddress(options),
    MOCK_PLATFORM_MAIL_DIRECTORY: paths.mail,
    MOCK_PLATFORM_STATE_FILE: paths.platformState,
  };
}
