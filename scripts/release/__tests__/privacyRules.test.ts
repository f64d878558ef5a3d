import { findPrivacyViolations, type NativeConfig } from "../privacyRules";

type ConfigOptions = {
  requestedPermissions?: string[];
  removedPermissions?: string[];
  applicationAttributes?: Record<string, string>;
  infoPlist?: Record<string, unknown>;
};

function buildConfig({
  requestedPermissions = ["VIBRATE", "MODIFY_AUDIO_SETTINGS"],
  removedPermissions = ["INTERNET", "READ_EXTERNAL_STORAGE", "WRITE_EXTERNAL_STORAGE"],
  applicationAttributes = { "android:allowBackup": "false" },
  infoPlist = { CFBundleDisplayName: "Tallyword" },
}: ConfigOptions = {}): NativeConfig {
  const permissions = [
    ...requestedPermissions.map((name) => buildPermission(name, "merge")),
    ...removedPermissions.map((name) => buildPermission(name, "remove")),
  ];
  const manifest = { "uses-permission": permissions, application: [{ $: applicationAttributes }] };
  return { android: { manifest: { manifest } }, ios: { infoPlist } };
}

function buildPermission(name: string, mergeRule: string) {
  return { $: { "android:name": `android.permission.${name}`, "tools:node": mergeRule } };
}

describe("findPrivacyViolations", () => {
  it("accepts a config with only the vibration and audio settings permissions", () => {
    expect(findPrivacyViolations(buildConfig())).toEqual([]);
  });

  it("reports a permission that prompts", () => {
    const config = buildConfig({ requestedPermissions: ["RECORD_AUDIO"] });

    expect(findPrivacyViolations(config)).toEqual([
      "AndroidManifest.xml must not request android.permission.RECORD_AUDIO",
    ]);
  });

  it("reports INTERNET when it is absent but not removed", () => {
    const config = buildConfig({
      removedPermissions: ["READ_EXTERNAL_STORAGE", "WRITE_EXTERNAL_STORAGE"],
    });

    expect(findPrivacyViolations(config)).toEqual([
      "AndroidManifest.xml must remove android.permission.INTERNET",
    ]);
  });

  it.each<Record<string, string>>([{ "android:allowBackup": "true" }, {}])(
    "reports cloud backup for the application attributes %j",
    (applicationAttributes) => {
      expect(findPrivacyViolations(buildConfig({ applicationAttributes }))).toEqual([
        "AndroidManifest.xml must set android:allowBackup to false",
      ]);
    },
  );

  it("reports an iOS usage string", () => {
    const config = buildConfig({ infoPlist: { NSMicrophoneUsageDescription: "Records audio" } });

    expect(findPrivacyViolations(config)).toEqual([
      "Info.plist must not contain NSMicrophoneUsageDescription",
    ]);
  });

  it("reports an iOS background mode", () => {
    const config = buildConfig({ infoPlist: { UIBackgroundModes: ["audio"] } });

    expect(findPrivacyViolations(config)).toEqual([
      "Info.plist must not contain UIBackgroundModes",
    ]);
  });
});
