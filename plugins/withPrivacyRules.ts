import { mkdir, writeFile } from "node:fs/promises";
import { dirname, join } from "node:path";
import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  type ConfigPlugin,
} from "expo/config-plugins";

const EXCLUSIONS = ["root", "file", "database", "sharedpref", "external"]
  .map((domain) => `    <exclude domain="${domain}" path="." />`)
  .join("\n");

/** Paths are relative to android/app/src. */
const CONTENT_BY_PATH = {
  // From Android 12, allowBackup="false" no longer prevents a device-to-device transfer.
  "main/res/xml/data_extraction_rules.xml": `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
${EXCLUSIONS}
  </cloud-backup>
  <device-transfer>
${EXCLUSIONS}
  </device-transfer>
</data-extraction-rules>
`,
  // Development builds keep INTERNET to reach Metro.
  "release/AndroidManifest.xml": `<manifest xmlns:android="http://schemas.android.com/apk/res/android"
  xmlns:tools="http://schemas.android.com/tools">
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
</manifest>
`,
};

const withExtractionRulesAttribute: ConfigPlugin = (config) =>
  withAndroidManifest(config, (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(
      manifestConfig.modResults,
    );
    application.$["android:dataExtractionRules"] = "@xml/data_extraction_rules";
    return manifestConfig;
  });

/** Keeps the records on the phone: no backup, no device transfer and no network access in release builds. */
const withPrivacyRules: ConfigPlugin = (config) =>
  withDangerousMod(withExtractionRulesAttribute(config), [
    "android",
    async (modConfig) => {
      for (const [relativePath, content] of Object.entries(CONTENT_BY_PATH)) {
        const filePath = join(
          modConfig.modRequest.platformProjectRoot,
          "app/src",
          relativePath,
        );
        await mkdir(dirname(filePath), { recursive: true });
        await writeFile(filePath, content);
      }
      return modConfig;
    },
  ]);

export default withPrivacyRules;
