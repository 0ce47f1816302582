const {
  AndroidConfig,
  withAndroidManifest,
  withEntitlementsPlist,
  withInfoPlist,
  withPlugins,
} = require('expo/config-plugins');
const { serverAddress } = require('./serverAddress');

/** Makes `https://server/@handle` open the app. The server vouches for it under /.well-known/. */
function withShareLinks(config) {
  if (!process.env.EXPO_PUBLIC_API_URL) return config;
  const { protocol, hostname, port } = serverAddress();
  // Both systems verify a link's owner over HTTPS on the usual port only.
  if (protocol !== 'https:' || port) return config;
  const filter = {
    action: 'VIEW',
    autoVerify: true,
    category: ['BROWSABLE', 'DEFAULT'],
    data: [{ scheme: 'https', host: hostname, pathPrefix: '/@' }],
  };
  return {
    ...config,
    ios: { ...config.ios, associatedDomains: [`applinks:${hostname}`] },
    android: { ...config.android, intentFilters: [filter] },
  };
}

// These run only when the native projects are made, so the web build needs no address.

function withPlainHttpOnAndroid(config) {
  return withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:usesCleartextTraffic'] = String(serverAddress().protocol === 'http:');
    return mod;
  });
}

function withPlainHttpOnIos(config) {
  return withInfoPlist(config, (mod) => {
    const { protocol, hostname } = serverAddress();
    mod.modResults.NSAppTransportSecurity = { NSAllowsArbitraryLoads: false };
    if (protocol === 'https:') return mod;
    Object.assign(mod.modResults.NSAppTransportSecurity, {
      NSAllowsLocalNetworking: true,
      NSExceptionDomains: { [hostname]: { NSExceptionAllowsInsecureHTTPLoads: true } },
    });
    mod.modResults.NSLocalNetworkUsageDescription = 'Classbook’s server is on your own network.';
    return mod;
  });
}

/** Reminders are local. expo-notifications asks for push anyway, which a free Apple account lacks. */
function withoutPush(config) {
  return withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });
}

/** Adds to app.json what follows from the server's address. */
module.exports = ({ config }) =>
  withPlugins(config, [withShareLinks, withPlainHttpOnAndroid, withPlainHttpOnIos, withoutPush]);
