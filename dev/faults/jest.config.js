// The store imports the features' screens, so it needs the React Native preset to load.
module.exports = {
  ...require('../../jest.base.config'),
  rootDir: '../..',
  testMatch: ['**/*.faults.ts'],
  testTimeout: 60_000,
  fakeTimers: {enableGlobally: false},
  // RTK Query's cache timers would keep the process alive for another minute.
  forceExit: true,
};
