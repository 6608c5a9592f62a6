module.exports = require('../app/metro.shared')(__dirname);
