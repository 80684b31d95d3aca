import { readFile } from "node:fs/promises";
import { resolve } from "node:path";
import { parseArgs } from "node:util";
import * as v from "valibot";
import {
  INTERVAL_OPTIONS_SEC,
  MAX_THRESHOLD_DEG,
  MIN_THRESHOLD_DEG,
} from "@/src/constants/rules";
import { settingsSchemas } from "@/src/store/persistence/schemas";
import { DEFAULT_SETTINGS } from "@/src/store/slices/settingsSlice";
import type { Settings } from "@/src/types/model";
import { parseTrace, TraceError } from "./parseTrace";
import { replayTrace } from "./replayTrace";

const USAGE =
  "Usage: npm run --silent replay -- [--threshold-deg N] [--interval-sec N] FILE...";

function parseCommandLine(): {
  filePaths: string[];
  settings: Partial<Settings>;
} {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      "threshold-deg": {
        type: "string",
        default: String(DEFAULT_SETTINGS.thresholdDeg),
      },
      "interval-sec": {
        type: "string",
        default: String(DEFAULT_SETTINGS.intervalSec),
      },
    },
  });
  const thresholdDeg = Number(values["threshold-deg"]);
  const intervalSec = v.safeParse(
    settingsSchemas.intervalSec,
    Number(values["interval-sec"]),
  );
  if (!v.is(settingsSchemas.thresholdDeg, thresholdDeg)) {
    throw new Error(
      `--threshold-deg must be an integer from ${MIN_THRESHOLD_DEG} to ${MAX_THRESHOLD_DEG}, got "${values["threshold-deg"]}"`,
    );
  }
  if (!intervalSec.success) {
    throw new Error(
      `--interval-sec must be one of ${INTERVAL_OPTIONS_SEC.join(", ")}, got "${values["interval-sec"]}"`,
    );
  }
  if (positionals.length === 0)
    throw new Error("At least one FILE is required");
  return {
    filePaths: positionals,
    settings: { thresholdDeg, intervalSec: intervalSec.output },
  };
}

function printError(location: string, error: unknown): void {
  console.error(
    `${location}: ${error instanceof Error ? error.message : String(error)}`,
  );
  process.exitCode = 1;
}

async function replayFiles(): Promise<void> {
  const { filePaths, settings } = parseCommandLine();
  // npm runs scripts in the package root and keeps the caller's directory in INIT_CWD.
  const baseDirectory = process.env.INIT_CWD ?? ".";
  for (const filePath of filePaths) {
    try {
      const rows = parseTrace(await readFile(resolve(baseDirectory, filePath)));
      console.log(
        JSON.stringify({ filePath, ...(await replayTrace(rows, settings)) }),
      );
    } catch (error) {
      printError(
        error instanceof TraceError
          ? `${filePath}: line ${error.lineNumber}`
          : filePath,
        error,
      );
    }
  }
}

replayFiles().catch((error: unknown) => {
  printError("replay", error);
  console.error(USAGE);
});
