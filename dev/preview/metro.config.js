const {createMetroConfig} = require('@kushalam/frontend/createMetroConfig');

module.exports = createMetroConfig(__dirname);
