module.exports = {
  presets: [
    [
      'babel-preset-expo',
      // Outlining moves a callback out of its worklet, where the UI thread cannot call it.
      { 'react-compiler': { environment: { enableFunctionOutlining: false } } },
    ],
  ],
  env: {
    // Jest runs CommonJS, where a native import() is unavailable.
    test: { plugins: ['dynamic-import-node'] },
  },
};
