// The worker pool's entry point. A worker thread does not inherit the TypeScript loader.
require('tsx/cjs');

module.exports = require('./synthesize-script').synthesizeScript;
