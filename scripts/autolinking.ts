import {existsSync} from 'node:fs';
import {dependencies} from '../package.json';
import type {PhonePlatform} from './phoneBundle';
import {runPackageCommand} from './runCommand';

interface ReactNativeConfig {
  dependencies: Record<string, unknown>;
}

interface ExpoModuleConfig {
  modules: {packageName: string}[];
}

async function runAutolinking<Output>(command: string, platform: PhonePlatform): Promise<Output> {
  const args = [command, '--json', `--platform=${platform}`];
  return JSON.parse(await runPackageCommand('expo-modules-autolinking', args));
}

/**
 * Runs the commands that Gradle and CocoaPods run, and returns the number of linked packages.
 * Throws if they omit a direct dependency that has native sources for `platform`.
 */
export async function checkAutolinking(platform: PhonePlatform): Promise<number> {
  const reactNative = await runAutolinking<ReactNativeConfig>('react-native-config', platform);
  const expo = await runAutolinking<ExpoModuleConfig>('resolve', platform);
  const linkedNames = new Set([
    ...Object.keys(reactNative.dependencies),
    ...expo.modules.map(({packageName}) => packageName),
  ]);
  const unlinkedNames = Object.keys(dependencies).filter(
    name => existsSync(`node_modules/${name}/${platform}`) && !linkedNames.has(name),
  );
  if (unlinkedNames.length > 0) {
    throw new Error(`Autolinking for ${platform} omits ${unlinkedNames.join(', ')}`);
  }
  return linkedNames.size;
}
