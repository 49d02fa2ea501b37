// Jest runs CommonJS, so import() has to become require().
module.exports = {
  ...require('../../babel.config'),
  plugins: ['@babel/plugin-transform-dynamic-import', '@babel/plugin-transform-modules-commonjs'],
};
