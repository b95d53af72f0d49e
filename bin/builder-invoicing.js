#!/usr/bin/env node
const { readOptions, serve } = require('./serve');

serve(readOptions(process.argv.slice(2)));
