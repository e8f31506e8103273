export interface AppConfig {
  /** Origin of the Outgate server, with no trailing slash. */
  serverUrl: string;
  appVersion: string;
}
