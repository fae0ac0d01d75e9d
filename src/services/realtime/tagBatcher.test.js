import { BATCH_WINDOW_MS, createTagBatcher } from './tagBatcher';

jest.useFakeTimers();

let onBatch;
let batcher;

beforeEach(() => {
  onBatch = jest.fn();
  batcher = createTagBatcher(onBatch);
});

it('reports the tags of one window once', () => {
  batcher.addTags(['matches', 'notifications']);
  batcher.addTags(['notifications']);

  jest.advanceTimersByTime(BATCH_WINDOW_MS);

  expect(onBatch.mock.calls).toEqual([[['matches', 'notifications']]]);
});

it('starts a new batch after a window', () => {
  batcher.addTags(['matches']);
  jest.advanceTimersByTime(BATCH_WINDOW_MS);
  batcher.addTags(['clubs']);

  jest.advanceTimersByTime(BATCH_WINDOW_MS);

  expect(onBatch).toHaveBeenLastCalledWith(['clubs']);
});

it('reports nothing for an empty list', () => {
  batcher.addTags([]);

  jest.advanceTimersByTime(BATCH_WINDOW_MS);

  expect(onBatch).not.toHaveBeenCalled();
});
