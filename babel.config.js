module.exports = {
  // nativewind/babel includes the worklets plugin that Reanimated needs.
  presets: ['module:@react-native/babel-preset', 'nativewind/babel'],
  plugins: [
    // It must run first, since it analyzes the untransformed source.
    'babel-plugin-react-compiler',
    // zod uses `export * as`, which the React Native preset does not transform.
    '@babel/plugin-transform-export-namespace-from',
  ],
};
