// Gradle and Xcode run this, with "android" or "ios", before a release build.
const { findReleaseSettingErrors } = require('./releaseSettings');

const errors = findReleaseSettingErrors(process.argv[2], process.env);
for (const error of errors) {
  // Xcode lists lines that start with "error:" as build errors.
  console.error(`error: ${error}. See docs/phone-app.md.`);
}
process.exitCode = errors.length > 0 ? 1 : 0;
