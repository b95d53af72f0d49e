const withAndroidFile = require('./withAndroidFile');

// ML Kit reports its use to Google if it can. Development builds keep both permissions,
// to load the app's code and to show errors over it.
const RELEASE_MANIFEST = `<manifest xmlns:android="http://schemas.android.com/apk/res/android" xmlns:tools="http://schemas.android.com/tools">
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
  <uses-permission android:name="android.permission.SYSTEM_ALERT_WINDOW" tools:node="remove" />
</manifest>`;

/** Android's release build cannot reach the network, whatever a library asks for. */
module.exports = (config) => withAndroidFile(config, 'release/AndroidManifest.xml', RELEASE_MANIFEST);
