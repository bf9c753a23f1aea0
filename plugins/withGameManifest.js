const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/** Sets the application attributes of a game controller, for which app.json has no keys. */
module.exports = function withGameManifest(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const attributes = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults).$;
    // From target API level 36, a large screen honours an orientation lock only for a game.
    attributes['android:appCategory'] = 'game';
    // A right-to-left system language must not mirror the controls. Libraries can declare the opposite.
    attributes['android:supportsRtl'] = 'false';
    attributes['tools:replace'] = 'android:supportsRtl';
    return manifestConfig;
  });
};
