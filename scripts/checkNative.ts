import {build} from 'esbuild';
import {checkAutolinking} from './autolinking';
import {assertNoDevModules} from './devModules';
import {RELEASE_FUNCTIONS_BUILD_OPTIONS} from './functionsBundle';
import {
  buildPhoneBundle,
  compileBytecode,
  NATIVE_OUTPUT_DIRECTORY,
  PHONE_PLATFORMS,
  type PhonePlatform,
} from './phoneBundle';
import {runPackageCommand} from './runCommand';

async function checkFunctionsBundle(): Promise<void> {
  const {metafile} = await build({
    ...RELEASE_FUNCTIONS_BUILD_OPTIONS,
    metafile: true,
    write: false,
  });
  const modulePaths = Object.keys(metafile.inputs);
  assertNoDevModules('functions/src/index.ts', modulePaths);
  console.log(`functions: ${modulePaths.length} modules, none from dev/`);
}

async function checkNativeModules(platform: PhonePlatform): Promise<void> {
  const packageCount = await checkAutolinking(platform);
  await runPackageCommand('react-native', [
    'codegen',
    `--platform=${platform}`,
    `--outputPath=${NATIVE_OUTPUT_DIRECTORY}/codegen`,
  ]);
  console.log(`${platform}: autolinking and codegen passed for ${packageCount} packages`);
}

async function checkPhoneBundle(platform: PhonePlatform): Promise<void> {
  const {bundlePath, modulePaths} = await buildPhoneBundle(platform);
  assertNoDevModules('index.js', modulePaths);
  console.log(`${platform}: ${modulePaths.length} modules, none from dev/`);
  const byteCount = await compileBytecode(bundlePath);
  console.log(`${platform}: ${byteCount.toLocaleString('en-US')} bytes of Hermes bytecode`);
}

async function main(): Promise<void> {
  await checkFunctionsBundle();
  for (const platform of PHONE_PLATFORMS) {
    await checkNativeModules(platform);
  }
  await Promise.all(PHONE_PLATFORMS.map(checkPhoneBundle));
}

main();
