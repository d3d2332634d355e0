import { withEntitlementsPlist, type ConfigPlugin } from 'expo/config-plugins';

/**
 * Removes the push entitlement that expo-notifications always adds. Mods run in reverse order, so
 * app.json lists this plugin before that one.
 */
const withLocalNotificationsOnly: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });

export default withLocalNotificationsOnly;
