// Kotlin is not compiled in CI and autolinking checks no names, so these tests compare the sources.
import { execFileSync } from "node:child_process";
import { readdirSync, readFileSync } from "node:fs";
import { parse } from "node:path";

const SOURCE_DIRECTORY = "modules/posture-device/android/src/main";
const RESOURCE_DIRECTORY = `${SOURCE_DIRECTORY}/res`;

function readKotlin(className: string) {
  return readFileSync(
    `${SOURCE_DIRECTORY}/java/app/giraffeup/posturedevice/${className}.kt`,
    "utf8",
  );
}

/** Returns the first capture group of each match, sorted. */
function listMatches(text: string, pattern: RegExp) {
  const matches = [...text.matchAll(pattern)].map((match) => match[1] ?? "");
  if (matches.length === 0) throw new Error(`No match for ${String(pattern)}`);
  return matches.sort();
}

function listInterfaceFields(interfaceName: string) {
  const [body = ""] = listMatches(
    readFileSync("src/types/device.ts", "utf8"),
    new RegExp(`interface ${interfaceName} [^{]*{([^}]*)}`, "g"),
  );
  return listMatches(body, /^ {2}(\w+):/gm);
}

const kotlinModule = readKotlin("PostureDeviceModule");
const typescriptModule = readFileSync(
  "modules/posture-device/index.ts",
  "utf8",
);

test("autolinking resolves the Kotlin module class", () => {
  const [packageName] = listMatches(kotlinModule, /^package (\S+)/gm);
  const [className] = listMatches(kotlinModule, /^class (\w+) : Module\(\)/gm);
  const autolinkingPath = require.resolve("expo/bin/autolinking");

  const output = execFileSync(
    process.execPath,
    [autolinkingPath, "resolve", "--platform", "android", "--json"],
    { encoding: "utf8" },
  );

  expect(output).toContain(`"${packageName}.${className}"`);
});

test("the module name agrees", () => {
  expect(listMatches(kotlinModule, /Name\("(\w+)"\)/g)).toEqual(
    listMatches(typescriptModule, /requireNativeModule<\w+>\("(\w+)"\)/g),
  );
});

test("the synchronous function names agree", () => {
  expect(listMatches(kotlinModule, / Function(?:<.*>)?\("(\w+)"\)/g)).toEqual(
    listMatches(typescriptModule, /(\w+)\(\): (?!Promise)/g),
  );
});

test("the asynchronous function names agree", () => {
  expect(
    listMatches(kotlinModule, /AsyncFunction(?:<.*>)?\("(\w+)"\)/g),
  ).toEqual(listMatches(typescriptModule, /(\w+)\([^()]*\): Promise/g));
});

test.each([/Events\("(\w+)"\)/g, /sendEvent\("(\w+)"/g])(
  "the event name agrees with %s",
  (kotlinPattern) => {
    expect(listMatches(kotlinModule, kotlinPattern)).toEqual(
      listMatches(typescriptModule, /eventName: "(\w+)"/g),
    );
  },
);

test.each([
  ["DeviceStateReader", ["WallClock", "DeviceState"]],
  ["DeviceUpdateEmitter", ["Vector", "Sample", "DeviceUpdate"]],
])("%s sends the fields of %j", (className, interfaceNames) => {
  expect(listMatches(readKotlin(className), /"(\w+)" to /g)).toEqual(
    interfaceNames.flatMap(listInterfaceFields).sort(),
  );
});

test("every referenced Android resource exists", () => {
  const filePaths = readdirSync(RESOURCE_DIRECTORY, {
    recursive: true,
    encoding: "utf8",
  });
  const xml = filePaths
    .filter((filePath) => filePath.endsWith(".xml"))
    .map((filePath) =>
      readFileSync(`${RESOURCE_DIRECTORY}/${filePath}`, "utf8"),
    )
    .join("");
  const definedNames = [
    ...filePaths.map((filePath) => parse(filePath).name),
    ...listMatches(xml, /(?:name="|@\+id\/)(\w+)/g),
  ];

  const referencedNames = [
    ...listMatches(xml, /"@\w+\/(\w+)"/g),
    ...listMatches(readKotlin("OverlayBanner"), /\bR\.\w+\.(\w+)/g),
    ...listMatches(
      readFileSync("src/services/android/notifier/payloads.ts", "utf8"),
      /smallIcon: "(\w+)"/g,
    ),
  ];

  expect(definedNames).toEqual(expect.arrayContaining(referencedNames));
});

test("index.ts imports the getRandomValues polyfill first", () => {
  const firstImport = readFileSync("index.ts", "utf8").match(
    /^import .*/m,
  )?.[0];

  expect(firstImport).toBe('import "react-native-get-random-values";');
});
