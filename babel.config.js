module.exports = {
  presets: ['babel-preset-expo'],
  env: {
    // Jest runs CommonJS, where a native import() is unavailable.
    test: { plugins: ['dynamic-import-node'] },
  },
};
