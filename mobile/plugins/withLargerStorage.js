const { AndroidConfig, withGradleProperties } = require('expo/config-plugins')

/** AsyncStorage stops at 6 MB on Android, which a few years of deals outgrow. */
const LIMIT_MB = '512'

module.exports = (config) =>
  withGradleProperties(config, (mod) => {
    const { updateAndroidBuildProperty } = AndroidConfig.BuildProperties
    updateAndroidBuildProperty(mod.modResults, 'AsyncStorage_db_size_in_MB', LIMIT_MB)
    return mod
  })
