module.exports = {
  presets: ['babel-preset-expo'],
  // Jest cannot run import().
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};
