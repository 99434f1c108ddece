module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // zod is written with `export * as`, which React Native's preset leaves alone.
    '@babel/plugin-transform-export-namespace-from',
    ['transform-inline-environment-variables', { include: ['QRPAY_SERVER_URL'] }],
  ],
};
