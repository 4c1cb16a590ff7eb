import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    projects: [
      {
        test: {
          name: 'unit',
          include: [
            '{core,functions,mobile,scripts}/**/__tests__/*.test.ts',
            'test/{assistant,parsing}/*.test.ts',
          ],
          setupFiles: ['test/support/seed-properties.ts'],
          testTimeout: 30_000,
        },
      },
      {
        test: {
          name: 'server',
          include: ['test/{rules,functions,sync}/*.test.ts'],
          setupFiles: ['test/support/use-test-stack.ts'],
          // The files share one emulator, whose locks make parallel transactions slow.
          fileParallelism: false,
          testTimeout: 90_000,
          hookTimeout: 90_000,
        },
      },
      {
        test: {
          name: 'release',
          include: ['test/release/*.test.ts'],
          testTimeout: 600_000,
          hookTimeout: 900_000,
        },
      },
    ],
  },
});
