import { availableParallelism } from "node:os";
import path from "node:path";
import { Presets, SingleBar } from "cli-progress";
import { buildSync } from "esbuild";
import { type JestWorkerFarm, Worker } from "jest-worker";
import { aircraft } from "@/data/aircraft";
import { listFailableIds } from "@/verification/failureSets";
import {
  MESSAGE_LIMIT,
  type VerificationReport,
} from "@/verification/verifyFailureSets";
import { runCommand } from "./support/runCommand";

/** Together these keep the process under 1 GB. */
const MAXIMUM_WORKER_COUNT = 4;
const WORKER_HEAP_MEGABYTES = 128;
const KILOBYTES_PER_MEGABYTE = 1024;
const LOG_INTERVAL_MILLISECONDS = 30_000;

/** Returns the bundle's path. Bundled code runs over twice as fast as modules that tsx links through getters. */
function bundleWorker(): string {
  const outfile = path.resolve("build/verifyTriplesWorker.cjs");
  buildSync({
    entryPoints: ["scripts/verifyTriplesWorker.ts"],
    outfile,
    bundle: true,
    platform: "node",
  });
  return outfile;
}

async function verifyBatches(): Promise<VerificationReport[]> {
  const ids = listFailableIds(aircraft);
  const tripleCount = (ids.length * (ids.length - 1) * (ids.length - 2)) / 6;
  const workerPool = new Worker(bundleWorker(), {
    enableWorkerThreads: true,
    numWorkers: Math.min(availableParallelism(), MAXIMUM_WORKER_COUNT),
    resourceLimits: { maxOldGenerationSizeMb: WORKER_HEAP_MEGABYTES },
  }) as JestWorkerFarm<typeof import("./verifyTriplesWorker")>;
  const progressBar = new SingleBar(
    { noTTYOutput: true, notTTYSchedule: LOG_INTERVAL_MILLISECONDS },
    Presets.shades_classic
  );
  progressBar.start(tripleCount, 0);
  try {
    return await Promise.all(
      ids.map(async (firstId, index) => {
        const report = await workerPool.verifyBatch(
          firstId,
          ids.slice(index + 1)
        );
        progressBar.increment(report.checkedCount + report.skippedCount);
        return report;
      })
    );
  } finally {
    progressBar.stop();
    await workerPool.end();
  }
}

runCommand(async () => {
  const reports = await verifyBatches();

  function sumCounts(
    field: Exclude<keyof VerificationReport, "messages">
  ): number {
    return reports.reduce((sum, report) => sum + report[field], 0);
  }

  const output = [
    ...reports.flatMap(({ messages }) => messages).slice(0, MESSAGE_LIMIT),
    `Sets checked: ${sumCounts("checkedCount")}`,
    `Sets skipped as unreachable: ${sumCounts("skippedCount")}`,
    `Violations: ${sumCounts("violationCount")}`,
    `Elapsed time: ${Math.round(process.uptime())} s`,
    `Peak memory: ${Math.round(process.resourceUsage().maxRSS / KILOBYTES_PER_MEGABYTE)} MB`,
  ].join("\n");
  if (sumCounts("violationCount") > 0) {
    throw new Error(output);
  }
  return output;
});
