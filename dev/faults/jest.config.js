// The store imports the features' screens, so it needs the React Native preset to load.
module.exports = {
  ...require('../../jest.config'),
  rootDir: '../..',
  testMatch: ['**/*.faults.ts'],
  fakeTimers: {enableGlobally: false},
  // RTK Query's cache timers would keep the process alive for another minute.
  forceExit: true,
};
