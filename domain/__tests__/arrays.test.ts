import { replaceAt } from "../arrays";

describe("replaceAt", () => {
  it("replaces only the item at index", () => {
    expect(replaceAt(["a", "a", "c"], 1, "b")).toEqual(["a", "b", "c"]);
  });

  it("does not mutate items", () => {
    const items = ["a"];

    replaceAt(items, 0, "b");

    expect(items).toEqual(["a"]);
  });
});
