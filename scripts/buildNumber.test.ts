import {readFileSync} from 'node:fs';
import {buildNumber} from '../app.json';

it.each([
  ['android/app/build.gradle', /(?<=versionCode )\d+/g],
  ['ios/Havali.xcodeproj/project.pbxproj', /(?<=CURRENT_PROJECT_VERSION = )\d+/g],
])('%s has the buildNumber of app.json', (filePath, pattern) => {
  expect(new Set(readFileSync(filePath, 'utf8').match(pattern))).toEqual(
    new Set([String(buildNumber)]),
  );
});
