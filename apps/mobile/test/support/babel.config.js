// Jest runs CommonJS, so import() has to become require().
module.exports = {
  ...require('../../babel.config'),
  plugins: ['dynamic-import-node'],
};
