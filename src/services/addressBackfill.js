import {
  completeLocations,
  listPartialLocations,
  recordEmptyLookup,
} from '../database/partialLocations';
import { findExactMatch } from '../domain/addressMatch';
import { groupBy } from '../domain/arithmetic';
import removeInvalidCharacters from '../domain/removeInvalidCharacters';

// The server limits lookups per minute, and the screens' own searches need most of that allowance.
const MAX_LOOKUPS_PER_RUN = 100;

// The next sync waits for the run to end.
const MAX_RUN_DURATION_MS = 15_000;

// Repeating these lookups cannot succeed.
const EMPTY_RESULT_CODES = ['address_not_found', 'invalid_request'];

/** Returns `{ address, lat, lng }`, or null when nothing matches. */
async function findPlace(api, { lat, lng, address: text }, signal) {
  try {
    if (text === null) {
      return { lat, lng, ...(await api.getAddress({ lat, lng }, { signal })) };
    }
    const q = removeInvalidCharacters(text);
    return findExactMatch(q, await api.searchAddresses({ q }, { signal }));
  } catch (error) {
    if (EMPTY_RESULT_CODES.includes(error.code)) {
      return null;
    }
    throw error;
  }
}

/**
 * Gives an address to each position that lacks one, and a position to typed text with exactly one
 * match. `onChange()` runs after each write. Stops early when `signal` aborts.
 */
export async function backfillAddresses({ api, database, signal, onChange }) {
  const deadline = Date.now() + MAX_RUN_DURATION_MS;
  let groups = [];
  for (let lookupCount = 0; lookupCount < MAX_LOOKUPS_PER_RUN; lookupCount++) {
    if (groups.length === 0) {
      groups = [...groupBy(await listPartialLocations(database), row => row.lookupKey).values()];
    }
    if (groups.length === 0 || signal.aborted || Date.now() >= deadline) {
      return;
    }
    const locations = groups.shift();
    const match = await findPlace(api, locations[0], signal);
    if (match) {
      await completeLocations(database, locations, match);
      onChange();
    } else {
      await recordEmptyLookup(database, locations[0].lookupKey);
    }
  }
}
