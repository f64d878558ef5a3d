/** Returns a copy of `items` that has `item` at `index`. */
export function replaceAt<Item>(items: Item[], index: number, item: Item): Item[] {
  return items.map((current, currentIndex) => (currentIndex === index ? item : current));
}
