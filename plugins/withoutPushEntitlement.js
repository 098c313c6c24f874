const { withEntitlementsPlist } = require('expo/config-plugins');

/**
 * expo-notifications always adds the APNs entitlement, which local notifications do not need and
 * a personal Apple team cannot sign. Mods run in reverse order, so app.json lists this one first.
 */
module.exports = function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });
};
