import {existsSync} from 'node:fs';
import {delimiter, join} from 'node:path';

function findChromium(): string {
  const directories: string[] = process.env.PATH?.split(delimiter) ?? [];
  const path = directories.map(directory => join(directory, 'chromium')).find(existsSync);
  if (!path) {
    throw new Error('Chromium is missing. Put chromium on PATH, or set CHROMIUM_PATH.');
  }
  return path;
}

export const CHROMIUM_LAUNCH_OPTIONS = {
  executablePath: process.env.CHROMIUM_PATH ?? findChromium(),
  args: ['--disable-gpu', '--disable-quic'],
};
