import { randomInt } from 'node:crypto';
import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

// Each shard opens 11 connections, and PostgreSQL allows 100 by default.
const SHARD_COUNT = Math.min(availableParallelism(), 8);
const OPERATION_COUNT = Number(process.env.SIMULATION_OPERATION_COUNT ?? 100_000);
const FIRST_SEED = Number(process.env.SIMULATION_SEED ?? randomInt(1_000_000_000));

const simulationProjects = Array.from({ length: SHARD_COUNT }, (_, shardIndex) => ({
  test: {
    name: `simulation-${shardIndex + 1}`,
    include: ['apps/server/test/simulation/*.test.ts'],
    globalSetup: 'apps/server/test/global-setup.ts',
    env: {
      SIMULATION_OPERATION_COUNT: String(Math.ceil(OPERATION_COUNT / SHARD_COUNT)),
      SIMULATION_SEED: String(FIRST_SEED + shardIndex),
    },
    hookTimeout: 60_000,
    sequence: { groupOrder: 2 },
  },
}));

export default defineConfig({
  test: {
    maxWorkers: Math.max(SHARD_COUNT, 4),
    // Each fault test has its own processes, and mostly waits for a timeout or for the next scheduled job.
    sequence: { concurrent: true },
    projects: [
      {
        test: {
          name: 'faults',
          include: ['apps/server/test/faults/*.test.ts'],
          globalSetup: 'apps/server/test/production/global-setup.ts',
          maxConcurrency: 7,
          sequence: { groupOrder: 1 },
          testTimeout: 900_000,
          hookTimeout: 120_000,
        },
      },
      ...simulationProjects,
    ],
  },
});
