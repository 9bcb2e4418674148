/** Xcode and Gradle run this before a release build. */
import { readServiceSettings } from '../src/config/services';

try {
  readServiceSettings();
} catch (error) {
  // Xcode shows a line that starts like this among the build's errors.
  console.error(`error: ${(error as Error).message}`);
  process.exitCode = 1;
}
