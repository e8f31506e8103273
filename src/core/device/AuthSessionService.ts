export type AuthSessionResult =
  {status: 'redirected'; redirectUrl: string} | {status: 'cancelled'} | {status: 'failed'};

export interface AuthSessionService {
  /** The URI to which the server redirects when single sign-on ends. */
  redirectUri: string;
  /** Opens `url` in the system browser and waits for a redirect to `redirectUri`. */
  openSession(url: string): Promise<AuthSessionResult>;
}
