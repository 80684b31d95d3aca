import { spawnSync } from "node:child_process";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

const traceDirectory = mkdtempSync(join(tmpdir(), "giraffe-up-replay-"));

afterAll(() => rmSync(traceDirectory, { recursive: true }));

/** Writes 25 s at 30°, starting at t_ms 5000. */
function writeLowTrace(
  fileName: string,
  getFlags: (timeMs: number) => string = () => "1,0",
) {
  const timesMs = Array.from({ length: 251 }, (_, index) => 5000 + index * 100);
  const rows = timesMs.map(
    (timeMs) => `${timeMs},0,0.5,0.866,${getFlags(timeMs)}`,
  );
  const filePath = join(traceDirectory, fileName);
  writeFileSync(
    filePath,
    ["t_ms,x_g,y_g,z_g,screen_on,proximity_near", ...rows].join("\n"),
  );
  return filePath;
}

function runReplay(...commandArguments: string[]) {
  const { status, stdout, stderr } = spawnSync(
    process.execPath,
    ["--import", "tsx", "dev/replay/main.ts", ...commandArguments],
    { encoding: "utf8" },
  );
  const results = stdout
    .split("\n")
    .filter(Boolean)
    .map((line): unknown => JSON.parse(line));
  return { status, results, stderr };
}

test("replay prints the warnings on the trace's clock and the totals", () => {
  const filePath = writeLowTrace("low.csv");

  expect(runReplay(filePath)).toEqual({
    status: 0,
    stderr: "",
    results: [
      {
        filePath,
        warningCount: 2,
        warningTimesMs: [15_000, 25_000],
        monitoredSec: 25,
        belowSec: 25,
      },
    ],
  });
});

test.each([
  ["--interval-sec", "20", 1],
  ["--threshold-deg", "25", 0],
])("%s %s gives %i warnings", (option, value, warningCount) => {
  expect(
    runReplay(option, value, writeLowTrace("low.csv")).results,
  ).toMatchObject([{ warningCount }]);
});

test.each([
  ["screen_on", "0,0"],
  ["proximity_near", "1,1"],
])("the %s column interrupts monitoring", (column, sleepFlags) => {
  const filePath = writeLowTrace(`${column}.csv`, (timeMs) =>
    timeMs >= 13_000 && timeMs < 18_000 ? sleepFlags : "1,0",
  );

  expect(runReplay(filePath).results).toMatchObject([
    { warningTimesMs: [28_000] },
  ]);
});

test("a bad file gives exit status 1 and does not stop later files", () => {
  const badFilePath = writeLowTrace("bad.csv", () => "yes,0");
  const filePath = writeLowTrace("low.csv");

  expect(runReplay(badFilePath, filePath)).toMatchObject({
    status: 1,
    stderr: `${badFilePath}: line 2: screen_on must be 0 or 1, got "yes"\n`,
    results: [{ filePath }],
  });
});

test("an option outside the app's range is rejected", () => {
  const { status, stderr } = runReplay(
    "--interval-sec",
    "7",
    writeLowTrace("low.csv"),
  );

  expect(status).toBe(1);
  expect(stderr).toContain(
    '--interval-sec must be one of 5, 10, 20, 30, got "7"',
  );
});
