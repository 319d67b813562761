// An Expo config plugin. Android's async-storage refuses to grow past a size that is fixed when the
// app is built, and is 6 MB unless this Gradle property says otherwise.
const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

module.exports = (appConfig, { megabytes }) =>
  withGradleProperties(appConfig, (config) => {
    config.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      config.modResults,
      'AsyncStorage_db_size_in_MB',
      String(megabytes)
    );
    return config;
  });
