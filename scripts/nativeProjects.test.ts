// CI compiles no native code, so these check the settings that a template upgrade could drop.
import {readFileSync} from 'node:fs';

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

  it('stores a link that arrives before JavaScript has started', () => {
    expect(readSource('android/app/src/main/java/ir/havali/app/MainActivity.kt')).toMatch(
      /fun onNewIntent[^}]*setIntent\(intent\)/,
    );
  });
});

describe('iOS', () => {
  it('declares the usage description that the geolocation library requires', () => {
    expect(listUsageKeys('ios/Havali/Info.plist')).toContain(
      'NSLocationAlwaysAndWhenInUseUsageDescription',
    );
  });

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
