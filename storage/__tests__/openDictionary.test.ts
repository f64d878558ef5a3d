import { copyFileSync, readFileSync, truncateSync, writeFileSync } from "node:fs";

import manifest from "../../assets/dictionary/manifest.json";
import { createDatabasePath, executeSql } from "../../test/databaseFiles";
import { BUNDLED_DICTIONARY_PATH } from "../../test/dictionary";
import { openNodeDatabase } from "../../test/nodeDatabase";
import { createDictionaryOpener } from "../openDictionary";

let copyPath: string;

beforeEach(() => {
  copyPath = createDatabasePath();
});

function writeCopy(byteCount = manifest.byteCount) {
  copyFileSync(BUNDLED_DICTIONARY_PATH, copyPath);
  truncateSync(copyPath, byteCount);
}

function isCopyIntact() {
  return readFileSync(copyPath).equals(readFileSync(BUNDLED_DICTIONARY_PATH));
}

function createOpener() {
  const openCopy = jest.fn(async () => openNodeDatabase(copyPath));
  const replaceCopy = jest.fn(async () => writeCopy());
  return {
    openCopy,
    replaceCopy,
    openStore: createDictionaryOpener({ openCopy, replaceCopy }, manifest),
  };
}

describe("createDictionaryOpener", () => {
  it("opens nothing before the first call", () => {
    expect(createOpener().openCopy).not.toHaveBeenCalled();
  });

  it("imports the dictionary on first use", async () => {
    const store = await createOpener().openStore();
    expect(await store.findInvalidWords(["quiz", "qzx"])).toEqual(["qzx"]);
  });

  it("does not import over a current copy", async () => {
    writeCopy();
    const { openStore, replaceCopy } = createOpener();
    await openStore();
    expect(replaceCopy).not.toHaveBeenCalled();
  });

  it("shares one connection between concurrent and later calls", async () => {
    writeCopy();
    const { openStore, openCopy } = createOpener();
    await Promise.all([openStore(), openStore()]);
    await openStore();
    expect(openCopy).toHaveBeenCalledTimes(1);
  });

  it.each([
    ["is empty", 0],
    ["ends inside the header", 50],
    ["ends halfway", manifest.byteCount / 2],
    ["lacks the last page", manifest.byteCount - 4096],
    ["lacks the last byte", manifest.byteCount - 1],
  ])("replaces a copy that %s", async (_, byteCount) => {
    writeCopy(byteCount);
    await createOpener().openStore();
    expect(isCopyIntact()).toBe(true);
  });

  it("replaces an outdated copy", async () => {
    writeCopy();
    await executeSql(copyPath, "UPDATE metadata SET content_hash = 'previous'");
    await createOpener().openStore();
    expect(isCopyIntact()).toBe(true);
  });

  it("replaces a file that is not a database", async () => {
    writeFileSync(copyPath, "not a database".repeat(100));
    await createOpener().openStore();
    expect(isCopyIntact()).toBe(true);
  });

  it("rejects when the import fails", async () => {
    const { openStore, replaceCopy } = createOpener();
    replaceCopy.mockRejectedValue(new Error("Disk is full"));
    await expect(openStore()).rejects.toThrow("Disk is full");
  });

  it("rejects when the imported copy is incomplete too", async () => {
    const { openStore, replaceCopy } = createOpener();
    replaceCopy.mockImplementation(async () => writeCopy(manifest.byteCount - 1));
    await expect(openStore()).rejects.toThrow("Dictionary copy must match");
  });

  it("tries again on a call after a rejection", async () => {
    const { openStore, replaceCopy } = createOpener();
    replaceCopy.mockRejectedValueOnce(new Error("Disk is full"));
    await Promise.allSettled([openStore()]);
    await openStore();
    expect(isCopyIntact()).toBe(true);
  });
});
