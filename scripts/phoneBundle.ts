import {mkdir, readFile, stat} from 'node:fs/promises';
import {runCommand, runPackageCommand} from './runCommand';

export const PHONE_PLATFORMS = ['android', 'ios'] as const;
export type PhonePlatform = (typeof PHONE_PLATFORMS)[number];

export const NATIVE_OUTPUT_DIRECTORY = 'build/native';

const HERMES_HOST = process.platform === 'darwin' ? 'osx' : 'linux64';
const HERMES_COMPILER_PATH = `node_modules/hermes-compiler/hermesc/${HERMES_HOST}-bin/hermesc`;

interface PhoneBundle {
  bundlePath: string;
  modulePaths: string[];
}

/** Bundles index.js with the options that Gradle and Xcode pass for a release build. */
export async function buildPhoneBundle(platform: PhonePlatform): Promise<PhoneBundle> {
  const bundlePath = `${NATIVE_OUTPUT_DIRECTORY}/${platform}.bundle`;
  const sourceMapPath = `${bundlePath}.map`;
  await mkdir(NATIVE_OUTPUT_DIRECTORY, {recursive: true});
  await runPackageCommand('react-native', [
    'bundle',
    '--entry-file=index.js',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
  ]);
  const sourceMap: {sources: string[]} = JSON.parse(await readFile(sourceMapPath, 'utf8'));
  return {bundlePath, modulePaths: sourceMap.sources};
}

/** Compiles a bundle with Hermes and returns the bytecode's byte count. */
export async function compileBytecode(bundlePath: string): Promise<number> {
  const bytecodePath = `${bundlePath}.hbc`;
  await runCommand(HERMES_COMPILER_PATH, [
    '-emit-binary',
    '-O',
    '-w',
    // Moves the debug information out of the bytecode, as Gradle does.
    '-output-source-map',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);
  return (await stat(bytecodePath)).size;
}

/** Builds the release bytecode and returns its byte count. */
export async function measureBytecodeByteCount(platform: PhonePlatform): Promise<number> {
  const {bundlePath} = await buildPhoneBundle(platform);
  return compileBytecode(bundlePath);
}
