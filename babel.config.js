module.exports = (api) => {
  if (api.caller((caller) => caller?.platform) !== 'web') return { presets: ['babel-preset-expo'] };
  return {
    // A browser compiles what it runs at each start, so there even the libraries' default imports are lazy.
    presets: [
      [
        'babel-preset-expo',
        { reanimated: false, disableImportExportTransform: false, lazyImports: () => true },
      ],
    ],
    // With no UI thread, a worklet needs no second copy as text.
    plugins: [
      ['react-native-worklets/plugin', { omitNativeOnlyData: true, substituteWebPlatformChecks: true }],
    ],
  };
};
