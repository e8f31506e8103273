export const LOOPBACK_ADDRESS = '127.0.0.1';

export interface StackOptions {
  databaseUrl: string;
  redisUrl: string;
  redisKeyPrefix: string;
  dataDirectory: string;
  ports: {api: number; platform: number; mail: number; preview: number; metro: number};
  /** This computer's address on the phone's network. Without it, only loopback is bound. */
  lanAddress?: string;
  apiProcessCount: number;
  /** `watch` runs Vite's dev server; `build` serves a bundle built once in development mode. */
  previewMode: 'watch' | 'build' | 'none';
  includeMetro: boolean;
  includeDemoData: boolean;
}

export interface StackUrls {
  api: string;
  platform: string;
  preview: string;
  metro: string;
}

export function getDatabaseUrl(): string {
  return process.env.DATABASE_URL ?? 'postgresql://localhost/outgate';
}

export function getRedisUrl(): string {
  return process.env.REDIS_URL ?? 'redis://localhost:6379/0';
}

export function getBindAddress({lanAddress}: StackOptions): string {
  return lanAddress ? '0.0.0.0' : LOOPBACK_ADDRESS;
}

/** Returns the URLs on `host`. The preview stays on localhost, which is a secure context. */
export function getStackUrls({ports}: StackOptions, host = 'localhost'): StackUrls {
  return {
    api: `http://${host}:${ports.api}`,
    platform: `http://${host}:${ports.platform}`,
    metro: `http://${host}:${ports.metro}`,
    preview: `http://localhost:${ports.preview}`,
  };
}
