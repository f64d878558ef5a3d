import { execSync } from "node:child_process";

import { findPrivacyViolations, type NativeConfig } from "./privacyRules";
import { reportViolations } from "./reportViolations";

const introspectionJson = execSync("expo config --type introspect --json", {
  encoding: "utf8",
  // The rules apply to the default variant, whatever the calling shell has selected.
  env: { ...process.env, APP_VARIANT: undefined },
});
const nativeConfig: NativeConfig = JSON.parse(introspectionJson)._internal.modResults;

reportViolations("Privacy check", findPrivacyViolations(nativeConfig));
