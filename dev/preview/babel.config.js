module.exports = require('@kushalam/frontend/babel.config');
