import { AndroidConfig, withGradleProperties, type ConfigPlugin } from 'expo/config-plugins';

const { updateAndroidBuildProperty } = AndroidConfig.BuildProperties;

/** Raises AsyncStorage's limit on Android from 6 MB, which a long study history exceeds. */
const withStorageSize: ConfigPlugin = (config) =>
  withGradleProperties(config, (gradleConfig) => {
    updateAndroidBuildProperty(gradleConfig.modResults, 'AsyncStorage_db_size_in_MB', '200');
    return gradleConfig;
  });

export default withStorageSize;
