import {
  AndroidConfig,
  withGradleProperties,
  type ConfigPlugin,
} from "expo/config-plugins";

/** Raises AsyncStorage's 6 MB size limit to fit 90 days of warnings at the shortest interval. */
const withDatabaseSize: ConfigPlugin = (config) =>
  withGradleProperties(config, (gradleConfig) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      "AsyncStorage_db_size_in_MB",
      "300",
    );
    return gradleConfig;
  });

export default withDatabaseSize;
