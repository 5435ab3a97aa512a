const { expo } = require('../app.json');

module.exports = { ...expo, web: { ...expo.web, favicon: '../assets/icon/favicon.png' } };
