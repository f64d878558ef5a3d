import { execSync } from "node:child_process";

/** Returns CHROMIUM_PATH if it is set, and otherwise the `chromium` executable on PATH. */
export function getChromiumPath(): string {
  return process.env.CHROMIUM_PATH ?? execSync("command -v chromium", { encoding: "utf8" }).trim();
}
