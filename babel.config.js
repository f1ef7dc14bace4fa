// For Jest. Metro applies the same preset by default, with this same profile for the phones' engine.
const presets = (options) => [
  ['babel-preset-expo', { unstable_transformProfile: 'hermes-stable', ...options }],
];

module.exports = {
  presets: presets(),
  // Most of a first run would go on compiling the parts of libraries that the app never uses.
  overrides: [{ include: /node_modules/, presets: presets({ lazyImports: () => true }) }],
};
