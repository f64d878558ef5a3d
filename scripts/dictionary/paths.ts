import path from "node:path";

export const PACKAGES_DIRECTORY = path.join(__dirname, "node_modules");
export const SUPPLEMENT_DIRECTORY = path.join(__dirname, "data");
export const ASSET_DIRECTORY = path.join(__dirname, "../../assets/dictionary");
