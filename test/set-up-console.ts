const printWarning = console.warn;

// RxDB logs an advertisement for its paid storage once per process, which is once per test file.
console.warn = (...values) => {
  if (!String(values[0]).includes('RxDB SQLite Storage')) printWarning(...values);
};
