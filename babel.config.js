module.exports = (api) => {
  // As under Metro, a module runs when it is first used, so a test pays only for the screens that it opens.
  const lazyImports = api.caller((caller) => caller?.bundler === 'jest') ? () => true : undefined;
  return { presets: [['babel-preset-expo', { lazyImports }]] };
};
