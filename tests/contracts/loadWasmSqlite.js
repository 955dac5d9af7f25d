module.exports = async function loadWasmSqlite() {
  const loader = await import('@sqlite.org/sqlite-wasm');
  const sqlite = await loader.default();
  // The library prints each failed statement, and the contract causes some on purpose.
  sqlite.config.warn = () => {};
  return sqlite;
};
