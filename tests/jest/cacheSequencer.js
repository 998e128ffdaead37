const Sequencer = require('@jest/test-sequencer').default;

const getProjectName = (test) => test.context.config.displayName.name;

/**
 * The first file of a phone project fills the transform cache, and a second one that ran beside it
 * would repeat that work. So the Node tests, which need neither that cache nor Metro's bundle, run
 * between the first files and the rest.
 */
module.exports = class CacheSequencer extends Sequencer {
  async sort(tests) {
    const sortedTests = await super.sort(tests);
    const filterByProject = (name) => sortedTests.filter((test) => getProjectName(test) === name);
    const firstPhoneTests = ['ios', 'android'].flatMap((name) => filterByProject(name).slice(0, 1));
    return [...new Set([...firstPhoneTests, ...filterByProject('node'), ...sortedTests])];
  }
};
