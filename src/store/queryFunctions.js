import AppError from '../domain/AppError';

/**
 * Returns an RTK Query `queryFn` that calls `operation(adapters, argument)`. A failure becomes a
 * serializable `{ code, message, details }`, and an unexpected one is also reported.
 */
export function createQueryFunction(operation) {
  return async (argument, { extra: adapters }) => {
    try {
      return { data: (await operation(adapters, argument)) ?? null };
    } catch (error) {
      if (!(error instanceof AppError)) {
        adapters.crashReporter.recordError(error);
      }
      return { error: { code: error.code, message: error.message, details: error.details } };
    }
  };
}

/** Returns a `queryFn` that calls `repositoryFunction(database, argument)`. */
function callRepository(repositoryFunction) {
  return createQueryFunction(({ database }, argument) => repositoryFunction(database, argument));
}

export function defineQuery(repositoryFunction, providesTags) {
  return { queryFn: callRepository(repositoryFunction), providesTags };
}

export function defineMutation(repositoryFunction, invalidatesTags) {
  return { queryFn: callRepository(repositoryFunction), invalidatesTags };
}

/** Returns the definition of an infinite query over `getPage(database, { ...argument, cursor })`. */
export function definePagedQuery(getPage, providesTags) {
  return {
    queryFn: callRepository((database, { queryArg, pageParam }) =>
      getPage(database, { ...queryArg, cursor: pageParam }),
    ),
    infiniteQueryOptions: { initialPageParam: null, getNextPageParam: page => page.nextCursor },
    providesTags,
  };
}
