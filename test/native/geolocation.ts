import Geolocation from '@react-native-community/geolocation';

/** Answers each position request with the next of `fixes`, whatever its options. */
export function stubFixes(fixes) {
  Geolocation.getCurrentPosition.mockReset();
  for (const {ageMs = 0, ...coords} of fixes) {
    Geolocation.getCurrentPosition.mockImplementationOnce(onSuccess =>
      onSuccess({coords, timestamp: Date.now() - ageMs}),
    );
  }
}
