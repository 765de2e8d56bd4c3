import assert from 'node:assert/strict';

/** Asserts that the supertest request fails with `status` and `code`. Returns the response. */
export async function assertError(request, status, code) {
  const response = await request;
  assert.deepEqual({ status: response.status, code: response.body.code }, { status, code });
  return response;
}
