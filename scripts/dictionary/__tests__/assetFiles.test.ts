import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import Database from "better-sqlite3";

import { findOutdatedFiles, writeFiles } from "../assetFiles";
import { buildTables } from "../tables";
import { buildSense, buildWordEntry } from "./builders";

const TABLES = buildTables([buildWordEntry("za", { senses: [buildSense("pizza")] })]);

let directory: string;

beforeEach(() => {
  directory = mkdtempSync(path.join(tmpdir(), "dictionary-assets-"));
});

afterEach(() => {
  rmSync(directory, { recursive: true });
});

function listOutdatedNames(tables = TABLES) {
  return findOutdatedFiles(directory, tables, []).map((file) => file.name);
}

function writeAssets() {
  writeFiles(directory, findOutdatedFiles(directory, TABLES, []));
}

describe("findOutdatedFiles", () => {
  it("returns every file for an empty directory", () => {
    expect(listOutdatedNames()).toEqual(["dictionary.db", "manifest.json", "notices.json"]);
  });

  it("returns the same bytes for the same rows", () => {
    expect(findOutdatedFiles(directory, TABLES, [])).toEqual(
      findOutdatedFiles(directory, TABLES, []),
    );
  });

  it("keeps a database whose bytes differ but whose rows match", () => {
    writeAssets();
    new Database(path.join(directory, "dictionary.db")).exec("PRAGMA user_version = 7").close();
    expect(listOutdatedNames()).toEqual([]);
  });

  it("returns the database and the manifest when the sources change", () => {
    writeAssets();
    expect(listOutdatedNames(buildTables([buildWordEntry("qi")]))).toEqual([
      "dictionary.db",
      "manifest.json",
    ]);
  });

  it("returns a database whose rows were edited", () => {
    writeAssets();
    new Database(path.join(directory, "dictionary.db")).exec("DELETE FROM words").close();
    expect(listOutdatedNames()).toEqual(["dictionary.db"]);
  });
});
