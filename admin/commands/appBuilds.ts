import {APP_PLATFORMS, minimumBuildSchema, type AppPlatform} from '@havali/domain';
import {Argument, type Command} from 'commander';
import {z} from 'zod';
import appManifest from '../../app.json';
import {updateMinimumBuilds} from '../../functions/src/system/minimumBuilds';
import type {CommandContext} from '../commandContext';

export function addAppBuildCommands(program: Command, {context, printLine}: CommandContext): void {
  program
    .command('set-minimum-build')
    .description('make older app builds show the update screen')
    .addArgument(new Argument('<platform>').choices(APP_PLATFORMS))
    .argument('<build-number>', 'the oldest build that keeps working; 1 allows all')
    .argument('<update-url>', 'the https:// page that offers the update')
    .action(async (platform: AppPlatform, buildNumber: string, updateUrl: string) => {
      const {data: minimumBuild, error} = minimumBuildSchema.safeParse({
        buildNumber: Number(buildNumber),
        updateUrl,
      });
      if (error) {
        throw new Error(z.prettifyError(error));
      }
      // A buildNumber above the latest release would block every installation.
      if (minimumBuild.buildNumber > appManifest.buildNumber) {
        throw new Error(
          `buildNumber must be at most ${appManifest.buildNumber}, as in app.json; received ${buildNumber}`,
        );
      }
      await updateMinimumBuilds(context, {[platform]: minimumBuild});
      printLine(`The minimum ${platform} build is ${minimumBuild.buildNumber}.`);
    });
}
