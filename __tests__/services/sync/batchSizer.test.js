import { createBatchSizer } from '../../../src/services/sync/batchSizer';

let batchSizer;

function failRequest() {
  return expect(
    batchSizer.measureRequest(() => Promise.reject(new Error('timeout'))),
  ).rejects.toThrow('timeout');
}

function completeRequest(durationMs) {
  return batchSizer.measureRequest(async () => jest.advanceTimersByTime(durationMs));
}

async function listSizesAfter(requestCount, sendRequest) {
  const sizes = [];
  while (sizes.length < requestCount) {
    await sendRequest();
    sizes.push(batchSizer.getSize());
  }
  return sizes;
}

beforeEach(() => {
  jest.useFakeTimers();
  batchSizer = createBatchSizer();
});

afterEach(() => jest.useRealTimers());

test('shrinks to a fifth with each failure, down to 10', async () => {
  expect(await listSizesAfter(4, failRequest)).toEqual([100, 20, 10, 10]);
});

test('doubles with each fast response, up to 500', async () => {
  await failRequest();

  expect(await listSizesAfter(3, () => completeRequest(3999))).toEqual([200, 400, 500]);
});

test('keeps its size after a slow response', async () => {
  await failRequest();
  await completeRequest(4000);

  expect(batchSizer.getSize()).toBe(100);
});
