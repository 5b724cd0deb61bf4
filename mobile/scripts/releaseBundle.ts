import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { findDevelopmentSources } from './bundleSources';

export const PLATFORMS = ['android', 'ios'];

const PROJECT_DIRECTORY = path.join(__dirname, '..');
const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'build/bundles');
const ENTRY_PATH = path.join(PROJECT_DIRECTORY, 'index.js');

const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function runCommand(executablePath: string, commandArguments: string[]): void {
  execFileSync(executablePath, commandArguments, {
    cwd: PROJECT_DIRECTORY,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

/** Passes the options of a native release build, which leaves minification to hermesc. */
function buildBundle(platform: string, bundlePath: string): void {
  runCommand(process.execPath, [
    require.resolve('react-native/cli.js'),
    'bundle',
    `--platform=${platform}`,
    `--entry-file=${ENTRY_PATH}`,
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${bundlePath}.assets`,
  ]);
}

function checkSources(bundlePath: string): void {
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  if (!sources.includes(ENTRY_PATH)) {
    throw new Error(`Expected ${ENTRY_PATH} among the sources of ${bundlePath}.map`);
  }
  const developmentSources = findDevelopmentSources(sources, PROJECT_DIRECTORY);
  if (developmentSources.length > 0) {
    throw new Error(`${bundlePath} holds development code:\n${developmentSources.join('\n')}`);
  }
}

/** Returns the size of the bytecode in bytes. */
function compileBundle(bundlePath: string): number {
  const bytecodePath = `${bundlePath}.hbc`;
  const hermescPath = require.resolve(`hermes-compiler/hermesc/${HERMESC_PATHS[process.platform]}`);
  const flags = ['-w', '-O', '-output-source-map', '-emit-binary'];
  runCommand(hermescPath, [...flags, '-out', bytecodePath, bundlePath]);
  return statSync(bytecodePath).size;
}

/** Throws when the bundle does not build, holds development code or does not compile. */
export function buildReleaseBundle(platform: string): {
  sourceBytes: number;
  bytecodeBytes: number;
} {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.bundle`);
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  buildBundle(platform, bundlePath);
  checkSources(bundlePath);
  return { sourceBytes: statSync(bundlePath).size, bytecodeBytes: compileBundle(bundlePath) };
}
