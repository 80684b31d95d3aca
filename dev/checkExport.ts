// Exports the Android bundle, and fails when it holds development code or exceeds its size budget.
import { execFileSync } from "node:child_process";
import { readdirSync, readFileSync, statSync } from "node:fs";
import { join } from "node:path";

const OUTPUT_DIRECTORY = "dist";
const MAX_TOTAL_BYTES = 7_500_000;
const MAX_BYTECODE_BYTES = 5_200_000;
const FORBIDDEN_SOURCE_PATTERN =
  /^\/(dev|test|node_modules\/react-native-web)\//;

/** Returns the paths of the exported files. */
function exportBundle(...options: string[]): string[] {
  execFileSync(process.execPath, [
    require.resolve("expo/bin/cli"),
    "export",
    "--platform",
    "android",
    "--output-dir",
    OUTPUT_DIRECTORY,
    ...options,
  ]);
  return readdirSync(OUTPUT_DIRECTORY, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => join(entry.parentPath, entry.name));
}

function checkSources(): void {
  const sources = exportBundle("--no-bytecode", "--source-maps")
    .filter((filePath) => filePath.endsWith(".map"))
    .map((filePath) => readFileSync(filePath, "utf8"))
    .flatMap((text) => (JSON.parse(text) as { sources: string[] }).sources);
  if (!sources.includes("/index.ts")) {
    throw new Error("No source map lists /index.ts");
  }
  const forbiddenSources = sources.filter((source) =>
    FORBIDDEN_SOURCE_PATTERN.test(source),
  );
  if (forbiddenSources.length > 0) {
    throw new Error(
      `The bundle contains development code: ${forbiddenSources.join(", ")}`,
    );
  }
  console.log(`Sources: ${sources.length}, with no development code`);
}

function checkSize(label: string, filePaths: string[], maxBytes: number): void {
  const byteCount = filePaths.reduce(
    (sum, filePath) => sum + statSync(filePath).size,
    0,
  );
  console.log(`${label}: ${byteCount} bytes (limit ${maxBytes})`);
  if (byteCount > maxBytes) throw new Error(`${label} size exceeds its limit`);
}

checkSources();
if (process.platform === "linux" && process.arch !== "x64") {
  console.log(`Size not checked: no Hermes compiler for Linux ${process.arch}`);
} else {
  const filePaths = exportBundle();
  const bytecodePaths = filePaths.filter((filePath) =>
    filePath.endsWith(".hbc"),
  );
  checkSize("Total", filePaths, MAX_TOTAL_BYTES);
  checkSize("Bytecode", bytecodePaths, MAX_BYTECODE_BYTES);
}
