// These suites depend on the timing of other programs. The first failure is still logged.
jest.retryTimes(process.env.CI ? 1 : 0, { logErrorsBeforeRetry: true });
