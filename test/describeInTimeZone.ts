import { runInThisContext } from 'node:vm';

// Jest gives tests a copy of process.env, and only a write to the real one changes the time zone.
const realEnvironment: NodeJS.ProcessEnv = runInThisContext('process.env');

/** Runs the block's tests in an IANA time zone. Build dates inside the tests: the block's body runs before the change. */
export function describeInTimeZone(timeZone: string, defineTests: () => void) {
  describe(`in ${timeZone}`, () => {
    const originalTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;
    beforeAll(() => {
      realEnvironment.TZ = timeZone;
    });
    afterAll(() => {
      realEnvironment.TZ = originalTimeZone;
    });
    defineTests();
  });
}
