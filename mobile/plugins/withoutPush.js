const { withEntitlementsPlist } = require('expo/config-plugins')

/**
 * Reminders are scheduled on the phone, but expo-notifications always asks for the push entitlement.
 * Plugins act in reverse order, so this one is listed before it.
 */
module.exports = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment']
    return mod
  })
