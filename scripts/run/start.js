const { readOptions, serve } = require('../../bin/serve');
const { build } = require('./build');

// Read first, so that a mistyped option is not reported after minutes of installing.
const options = readOptions(process.argv.slice(2));
build();
serve(options);
