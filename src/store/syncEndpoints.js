import { databaseApi, RECORD_TAGS } from './databaseApi';
import { defineMutation, defineQuery } from './queryFunctions';
import { countLiveRecords } from '../database/localRecords';
import * as queue from '../database/syncQueue';

export const QUEUE_TAG = 'SyncQueue';

// Triggers queue every write to a record.
const READ_TAGS = [QUEUE_TAG, ...RECORD_TAGS];

export const {
  useCountLiveRecordsQuery,
  useCountQueueEntriesQuery,
  useListRejectedEntriesQuery,
  useRequeueRejectedEntriesMutation,
} = databaseApi.enhanceEndpoints({ addTagTypes: [QUEUE_TAG] }).injectEndpoints({
  endpoints: build => ({
    countLiveRecords: build.query(defineQuery(countLiveRecords, RECORD_TAGS)),
    countQueueEntries: build.query(defineQuery(queue.countQueueEntries, READ_TAGS)),
    listRejectedEntries: build.query(defineQuery(queue.listRejectedEntries, READ_TAGS)),
    requeueRejectedEntries: build.mutation(
      defineMutation(queue.requeueRejectedEntries, [QUEUE_TAG]),
    ),
  }),
});
