// CI compiles no native code, so these check the settings that a template upgrade could drop.
import {readFileSync, readdirSync} from 'node:fs';

const MAIN_ACTIVITY_PATH = 'android/app/src/main/java/ir/havali/app/MainActivity.kt';

function readSource(filePath) {
  return readFileSync(filePath, 'utf8');
}

function listUsageKeys(filePath) {
  return readSource(filePath).match(/NS\w+UsageDescription/g);
}

describe('Android', () => {
  it('wraps text by glyph advances, as React Native measures it', () => {
    const styles = readSource('android/app/src/main/res/values/styles.xml');

    expect(styles).toMatch(/"android:textViewStyle">@style\/AppTextView</);
    expect(styles).toMatch(
      /"AppTextView"[^>]*>\s*<item name="android:useBoundsForWidth"[^>]*>false</,
    );
  });

  it('builds the ARM ABIs only', () => {
    expect(readSource('android/gradle.properties')).toMatch(
      /^reactNativeArchitectures=armeabi-v7a,arm64-v8a$/m,
    );
  });

  it('declares the service that keeps a headless task running', () => {
    expect(readSource('android/app/src/main/AndroidManifest.xml')).toMatch(
      /<service android:name=".HeadlessTaskService"/,
    );
  });

  it.each([
    ['keeps the refresh token out of backups', 'android:allowBackup="false"'],
    ['turns predictive back off', 'android:enableOnBackInvokedCallback="false"'],
    ['delivers a link to the running activity', 'android:launchMode="singleTask"'],
    ['enables the direction style', 'android:supportsRtl="true"'],
    ['verifies the provider page links', '<intent-filter android:autoVerify="true">'],
  ])('%s', (_title, expectedText) => {
    expect(readSource('android/app/src/main/AndroidManifest.xml')).toContain(expectedText);
  });

  it('clears the launch intent of an activity that is restored or reopened from Recents', () => {
    const source = readSource(MAIN_ACTIVITY_PATH);

    expect(source).toMatch(/isFromRecents = .*FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY\) != 0/);
    expect(source).toMatch(
      /if \(savedInstanceState != null \|\| isFromRecents\) \{\s+intent = Intent\([^}]*\}\s+super\.onCreate/,
    );
  });

  it('reports the link of a later activity as an event', () => {
    expect(readSource(MAIN_ACTIVITY_PATH)).toMatch(
      /if \(!isFirstInstance\) \{[^}]*reactHost\.onNewIntent\(intent\)/,
    );
  });

  it('stores a link that arrives before JavaScript has started', () => {
    expect(readSource(MAIN_ACTIVITY_PATH)).toMatch(/fun onNewIntent[^}]*setIntent\(intent\)/);
  });
});

describe('iOS', () => {
  it('declares the usage description that the geolocation library requires', () => {
    expect(listUsageKeys('ios/Havali/Info.plist')).toContain(
      'NSLocationAlwaysAndWhenInUseUsageDescription',
    );
  });

  it('may query the tel scheme, without which every call is reported as unavailable', () => {
    expect(readSource('ios/Havali/Info.plist')).toMatch(
      /LSApplicationQueriesSchemes<\/key>\s*<array>\s*<string>tel</,
    );
  });

  it('permits the identifier under which Expo registers the background task', () => {
    const [, identifier] = readSource(
      'node_modules/expo-background-task/ios/BackgroundTaskConstants.swift',
    ).match(/BackgroundWorkerIdentifier = "(.+)"/);

    expect(readSource('ios/Havali/Info.plist')).toMatch(
      new RegExp(`BGTaskSchedulerPermittedIdentifiers</key>\\s*<array>\\s*<string>${identifier}<`),
    );
  });

  it('declares the background mode without which Expo refuses the task', () => {
    expect(readSource('ios/Havali/Info.plist')).toMatch(
      /UIBackgroundModes<\/key>\s*<array>\s*<string>processing</,
    );
  });

  it.each(readdirSync('src/assets/fonts').filter(fileName => fileName.endsWith('.ttf')))(
    'bundles and registers %s',
    fileName => {
      expect(readSource('ios/Havali.xcodeproj/project.pbxproj')).toContain(
        `${fileName} in Resources */,`,
      );
      expect(readSource('ios/Havali/Info.plist')).toContain(`<string>${fileName}</string>`);
    },
  );

  it.each(['PhysicalAddress', 'PreciseLocation'])(
    "declares a follow-up's %s as collected data",
    dataType => {
      expect(readSource('ios/Havali/PrivacyInfo.xcprivacy')).toContain(
        `<string>NSPrivacyCollectedDataType${dataType}</string>`,
      );
    },
  );

  it.each(['fa', 'en'])('has every usage description in %s', language => {
    expect(listUsageKeys(`ios/Havali/${language}.lproj/InfoPlist.strings`)).toEqual(
      listUsageKeys('ios/Havali/Info.plist'),
    );
  });
});

describe('the installed calendar module', () => {
  const source = readSource(
    'node_modules/react-native-calendar-events/android/src/main/java/com/calendarevents/RNCalendarEvents.java',
  );

  it('requests full access on iOS 17', () => {
    expect(
      readSource('node_modules/react-native-calendar-events/ios/RNCalendarEvents.m'),
    ).toContain('requestFullAccessToEventsWithCompletion');
  });

  it.each(['SYNC_EVENTS', 'VISIBLE'])('sets %s on a new calendar', column => {
    expect(source.match(/(?<=calendarValues.*Calendars\.)\w+(?=, 1\))/g)).toContain(column);
  });

  it.each(['findCalendars', 'saveCalendar', 'saveEvent', 'findById', 'removeEvent'])(
    'catches an exception inside the thread of %s',
    methodName => {
      const [codeBeforeStart] = source.match(
        new RegExp(`void ${methodName}\\(.*?thread\\.start`, 's'),
      );

      expect(codeBeforeStart).toContain('catch (Exception e)');
    },
  );
});

describe('the installed geolocation module', () => {
  it.each(['setConfiguration', 'getCurrentPosition'])(
    'receives the options of %s as a codegen struct on iOS',
    methodName => {
      expect(
        readSource('node_modules/@react-native-community/geolocation/ios/RNCGeolocation.mm'),
      ).toContain(`${methodName}:(JS::NativeRNCGeolocation::`);
    },
  );
});
