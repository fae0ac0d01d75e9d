/** Returns `items` without `item` if it is present, and otherwise with `item` appended. */
export function toggleItem(items, item) {
  return items.includes(item) ? items.filter(other => other !== item) : [...items, item];
}
