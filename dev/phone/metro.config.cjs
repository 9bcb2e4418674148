// A debug build asks Metro for `index`. With this folder as the root, that is the dev entry.
module.exports = { ...require('../../apps/mobile/metro.config.js'), projectRoot: __dirname };
