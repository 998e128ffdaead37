/** Prints the closing line. A file that fails to load counts as one failure. */
module.exports = class TotalsReporter {
  onRunComplete(_, { numPassedTests, numFailedTests, numRuntimeErrorTestSuites }) {
    const line = `${numPassedTests} passed, ${numFailedTests + numRuntimeErrorTestSuites} failed\n`;
    // Jest prints its own summary after the custom reporters have run.
    process.once('exit', () => process.stdout.write(line));
  }
};
