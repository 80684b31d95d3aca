import { execFileSync } from "node:child_process";
import {
  cpSync,
  existsSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  symlinkSync,
} from "node:fs";
import { tmpdir } from "node:os";
import { join, resolve } from "node:path";
import { FONT_FAMILIES } from "@/src/ui/styles/fonts";

// Prebuild runs on a copy, so it never touches a developer's android/ directory.
const projectDirectory = mkdtempSync(join(tmpdir(), "giraffe-up-prebuild-"));

function readOutput(relativePath: string) {
  return readFileSync(join(projectDirectory, "android", relativePath), "utf8");
}

function listPermissions(
  sourceSet: string,
  { isRemoved }: { isRemoved: boolean },
) {
  const manifest = readOutput(`app/src/${sourceSet}/AndroidManifest.xml`);
  return [
    ...manifest.matchAll(
      /<uses-permission android:name="android\.permission\.(\w+)"[^>]*>/g,
    ),
  ]
    .filter(
      ([element]) => element.includes('tools:node="remove"') === isRemoved,
    )
    .map(([, name]) => name)
    .sort();
}

beforeAll(() => {
  for (const path of ["app.json", "package.json", "assets", "plugins"]) {
    cpSync(path, join(projectDirectory, path), { recursive: true });
  }
  symlinkSync(
    resolve("node_modules"),
    join(projectDirectory, "node_modules"),
    "junction",
  );
  execFileSync(
    process.execPath,
    [
      require.resolve("expo/bin/cli"),
      "prebuild",
      "--platform",
      "android",
      "--no-install",
    ],
    {
      cwd: projectDirectory,
      env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
      stdio: "pipe",
    },
  );
});

afterAll(() => rmSync(projectDirectory, { recursive: true }));

test("Notifee's service is redeclared as specialUse", () => {
  const service = readOutput("app/src/main/AndroidManifest.xml").match(
    /<service android:name="app.notifee.core.ForegroundService".*?<\/service>/s,
  )?.[0];

  expect(service).toContain('android:foregroundServiceType="specialUse"');
  expect(service).toContain('tools:replace="android:foregroundServiceType"');
  expect(service).toContain("android.app.PROPERTY_SPECIAL_USE_FGS_SUBTYPE");
});

test("the manifest requests only the expected permissions", () => {
  expect(listPermissions("main", { isRemoved: false })).toEqual([
    "FOREGROUND_SERVICE",
    "FOREGROUND_SERVICE_SPECIAL_USE",
    "INTERNET",
    "POST_NOTIFICATIONS",
    "REQUEST_IGNORE_BATTERY_OPTIMIZATIONS",
    "SYSTEM_ALERT_WINDOW",
    "VIBRATE",
  ]);
});

test("the libraries' unused permissions are blocked", () => {
  expect(listPermissions("main", { isRemoved: true })).toEqual([
    "ACCESS_WIFI_STATE",
    "READ_EXTERNAL_STORAGE",
    "SCHEDULE_EXACT_ALARM",
    "WRITE_EXTERNAL_STORAGE",
  ]);
});

test("release builds remove INTERNET", () => {
  expect(listPermissions("release", { isRemoved: true })).toEqual(["INTERNET"]);
});

test("PRIVACY.md explains each requested permission", () => {
  const privacyPolicy = readFileSync("PRIVACY.md", "utf8");

  const undocumentedPermissions = listPermissions("main", {
    isRemoved: false,
  }).filter((name) => !privacyPolicy.includes(`\`${name}\``));

  expect(undocumentedPermissions).toEqual([]);
});

test("the records are excluded from backup and device transfer", () => {
  const manifest = readOutput("app/src/main/AndroidManifest.xml");

  expect(manifest).toContain('android:allowBackup="false"');
  expect(manifest).toContain(
    'android:dataExtractionRules="@xml/data_extraction_rules"',
  );
  expect(readOutput("app/src/main/res/xml/data_extraction_rules.xml")).toMatch(
    /<device-transfer>.*<exclude domain="database"/s,
  );
});

test("Notifee's Maven repository is registered and exists", () => {
  const repositoryPath =
    readOutput("gradle.properties").match(
      /^android\.extraMavenRepos=.*"url":"([^"]+)"/m,
    )?.[1] ?? "";

  expect(
    existsSync(
      resolve(
        projectDirectory,
        "android/app",
        repositoryPath,
        "app/notifee/core",
      ),
    ),
  ).toBe(true);
});

test.each(["AsyncStorage_db_size_in_MB=300", "android.minSdkVersion=26"])(
  "gradle.properties sets %s",
  (property) => {
    expect(readOutput("gradle.properties").split("\n")).toContain(property);
  },
);

test("each font family in the theme is embedded", () => {
  const fileNames = readdirSync(
    join(projectDirectory, "android/app/src/main/assets/fonts"),
  );

  expect(fileNames.sort()).toEqual(
    Object.values(FONT_FAMILIES).map((family) => `${family}.ttf`),
  );
});
