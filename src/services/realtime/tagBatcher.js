export const BATCH_WINDOW_MS = 50;

/** Joins the tags of the several events that one write sends, so each query refetches once. */
export function createTagBatcher(onBatch) {
  const pendingTags = new Set();
  let timeoutId;

  function flushTags() {
    const tags = [...pendingTags];
    pendingTags.clear();
    onBatch(tags);
  }

  function addTags(tags) {
    if (pendingTags.size === 0 && tags.length > 0) {
      timeoutId = setTimeout(flushTags, BATCH_WINDOW_MS);
    }
    tags.forEach(tag => pendingTags.add(tag));
  }

  return { addTags, cancelBatch: () => clearTimeout(timeoutId) };
}
