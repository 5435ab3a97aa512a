const { expo } = require('../app.json');

module.exports = {
  ...expo,
  web: { ...expo.web, favicon: require.resolve('../assets/icon/favicon.png') },
};
