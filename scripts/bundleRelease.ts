/** Builds both release bundles, rejects development code in them, and compiles them for Hermes. */
import {spawnSync} from 'node:child_process';
import {mkdirSync, readFileSync, statSync} from 'node:fs';
import {relative} from 'node:path';

const DEVELOPMENT_SOURCE_PATTERN = /^dev\/|(^|\/)node_modules\/(react-native-web|react-dom)\//;
const HERMESC_DIRECTORY = process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${HERMESC_DIRECTORY}/hermesc`;

function exitWithError(message: string): never {
  console.error(message);
  process.exit(1);
}

function runCommand(command: string, commandArguments: string[]): void {
  const {status, error} = spawnSync(command, commandArguments, {stdio: 'inherit'});
  if (status !== 0) {
    exitWithError(error?.message ?? `${command} exited with status=${status}`);
  }
}

function listDevelopmentSources(sourceMapPath: string): string[] {
  const {sources}: {sources: string[]} = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  return sources
    .map(source => relative(process.cwd(), source))
    .filter(source => DEVELOPMENT_SOURCE_PATTERN.test(source));
}

function buildBundle(platform: 'android' | 'ios'): void {
  const outputDirectory = `dist/${platform}`;
  const bundlePath = `${outputDirectory}/index.bundle`;
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = `${outputDirectory}/index.hbc`;

  mkdirSync(outputDirectory, {recursive: true});
  runCommand('react-native', [
    'bundle',
    '--entry-file=index.js',
    `--platform=${platform}`,
    '--dev=false',
    // The native builds also leave minification to hermesc.
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${outputDirectory}`,
  ]);

  const developmentSources = listDevelopmentSources(sourceMapPath);
  if (developmentSources.length > 0) {
    exitWithError(`${bundlePath} contains development code:\n${developmentSources.join('\n')}`);
  }

  runCommand(HERMESC_PATH, ['-emit-binary', '-O', '-w', '-out', bytecodePath, bundlePath]);
  console.log(`${bytecodePath}: ${(statSync(bytecodePath).size / 1024 ** 2).toFixed(1)} MB`);
}

buildBundle('android');
buildBundle('ios');
