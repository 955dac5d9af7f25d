// A native addon is initialized once per process and needs Node's own globals, so it is loaded
// outside Jest's per-test module registry.
const { createRequire } = process.getBuiltinModule('node:module');

module.exports = createRequire(__filename)('better-sqlite3');
