/** Promise.all, but it rejects only once all have settled, so no write outlives a failed sync. */
export default async function waitForAll(promises) {
  await Promise.allSettled(promises);
  return Promise.all(promises);
}
