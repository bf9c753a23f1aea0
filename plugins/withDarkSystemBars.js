const {
  AndroidConfig,
  CodeGenerator,
  withAndroidStyles,
  withMainApplication,
} = require('expo/config-plugins');

const SPLASH_THEME = { name: 'Theme.App.SplashScreen', parent: 'Theme.SplashScreen' };
const LIGHT_BAR_ATTRIBUTES = ['android:windowLightStatusBar', 'android:windowLightNavigationBar'];
const DELEGATE_CLASS = 'androidx.appcompat.app.AppCompatDelegate';

/** React Native chooses the navigation bar's colour once, before expo-system-ui turns night mode on. */
function enableNightMode(config) {
  config.modResults.contents = CodeGenerator.mergeContents({
    src: config.modResults.contents,
    newSrc: `    ${DELEGATE_CLASS}.setDefaultNightMode(${DELEGATE_CLASS}.MODE_NIGHT_YES)`,
    tag: 'night-mode',
    anchor: /super\.onCreate\(\)/,
    offset: 1,
    comment: '    //',
  }).contents;
  return config;
}

/** The system draws the splash screen before any code of the app runs. */
function setSplashBars(config) {
  for (const name of LIGHT_BAR_ATTRIBUTES) {
    const item = { add: true, parent: SPLASH_THEME, name, value: 'false' };
    config.modResults = AndroidConfig.Styles.assignStylesValue(config.modResults, item);
  }
  return config;
}

/**
 * Keeps the system bars dark under a light system theme. List it before expo-splash-screen, which replaces the
 * splash theme: a plugin's modifications run after those of the plugins that follow it.
 */
module.exports = function withDarkSystemBars(config) {
  return withAndroidStyles(withMainApplication(config, enableNightMode), setSplashBars);
};
