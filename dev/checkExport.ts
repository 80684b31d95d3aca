// Checks the output of `npm run export:android` against the size budget and for development code.
import { readdirSync, readFileSync, statSync } from "node:fs";
import { join } from "node:path";

const EXPORT_DIRECTORY = "dist";
const MAX_TOTAL_BYTES = 7_500_000;
const MAX_BYTECODE_BYTES = 5_200_000;
const FORBIDDEN_SOURCE_PATTERN =
  /^\/(dev|test|node_modules\/react-native-web)\//;

const filePaths = readdirSync(EXPORT_DIRECTORY, {
  recursive: true,
  withFileTypes: true,
})
  .filter((entry) => entry.isFile())
  .map((entry) => join(entry.parentPath, entry.name));

function checkSize(
  label: string,
  measuredPaths: string[],
  maxBytes: number,
): void {
  const byteCount = measuredPaths.reduce(
    (sum, filePath) => sum + statSync(filePath).size,
    0,
  );
  console.log(`${label}: ${byteCount} bytes (limit ${maxBytes})`);
  if (byteCount > maxBytes)
    throw new Error(
      `${label} exceeds its limit by ${byteCount - maxBytes} bytes`,
    );
}

function checkSources(sourceMapPaths: string[]): void {
  const sources = sourceMapPaths.flatMap(
    (filePath) =>
      (JSON.parse(readFileSync(filePath, "utf8")) as { sources: string[] })
        .sources,
  );
  if (!sources.includes("/index.ts"))
    throw new Error("No source map lists /index.ts");
  const forbiddenSources = sources.filter((source) =>
    FORBIDDEN_SOURCE_PATTERN.test(source),
  );
  if (forbiddenSources.length > 0) {
    throw new Error(
      `The bundle contains development code: ${forbiddenSources.join(", ")}`,
    );
  }
}

checkSources(filePaths.filter((filePath) => filePath.endsWith(".map")));
checkSize(
  "Total",
  filePaths.filter((filePath) => !filePath.endsWith(".map")),
  MAX_TOTAL_BYTES,
);
checkSize(
  "Bytecode",
  filePaths.filter((filePath) => filePath.endsWith(".hbc")),
  MAX_BYTECODE_BYTES,
);
