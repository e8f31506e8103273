import {getDataPaths, SERVER_DIRECTORY} from './paths';
import {loadSecrets} from './secrets';
import {getBindAddress, getStackUrls, LOOPBACK_ADDRESS, type StackOptions} from './StackOptions';

/** The address at which the Android emulator sees this computer's loopback interface. */
const ANDROID_EMULATOR_HOST = '10.0.2.2';

/** Returns the settings of the server and the mock platform, by variable name. */
export function buildEnvironment(options: StackOptions): Record<string, string> {
  const paths = getDataPaths(options.dataDirectory);
  const urls = getStackUrls(options, options.lanAddress);
  // React Native sends the API URL that it connects to as the socket's Origin header.
  const deviceOrigins = ['localhost', ANDROID_EMULATOR_HOST].map(
    host => getStackUrls(options, host).api,
  );
  return {
    ...loadSecrets(paths.secrets),
    PYTHONPATH: SERVER_DIRECTORY,
    PYTHONUNBUFFERED: '1',
    DATABASE_URL: options.databaseUrl,
    REDIS_URL: options.redisUrl,
    REDIS_KEY_PREFIX: options.redisKeyPrefix,
    PUBLIC_URL: urls.api,
    BROWSER_ORIGINS: JSON.stringify([urls.preview, ...deviceOrigins]),
    FILE_DIRECTORY: paths.files,
    MAIL_SERVER: LOOPBACK_ADDRESS,
    MAIL_PORT: String(options.ports.mail),
    PLATFORM_URL: urls.platform,
    OIDC_ISSUER: `${urls.platform}/oidc`,
    OIDC_CLIENT_ID: 'outgate',
    SSO_REDIRECT_URIS: JSON.stringify(['outgate://auth/sso', `${urls.preview}/sso-callback.html`]),
    MOCK_PLATFORM_HOST: getBindAddress(options),
    MOCK_PLATFORM_STATE_FILE: paths.platformState,
  };
}
