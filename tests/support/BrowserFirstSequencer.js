const { default: DefaultSequencer } = require('@jest/test-sequencer');

const isBrowserTest = test => test.path.includes('/tests/browser/');

/** Without timings from an earlier run, Jest orders by file size and starts the longest test last. */
module.exports = class BrowserFirstSequencer extends DefaultSequencer {
  sort(tests) {
    const sortedTests = super.sort(tests);
    return [
      ...sortedTests.filter(isBrowserTest),
      ...sortedTests.filter(test => !isBrowserTest(test)),
    ];
  }
};
