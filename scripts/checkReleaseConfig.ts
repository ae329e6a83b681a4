// Gradle and Xcode run this before a release build.
import releaseConfigJson from '../release.config.json';
import {parseReleaseConfig} from '../src/native/releaseConfig';

parseReleaseConfig(releaseConfigJson);
