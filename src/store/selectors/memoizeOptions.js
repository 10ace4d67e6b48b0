import { lruMemoize } from '@reduxjs/toolkit';
import isEqual from 'fast-deep-equal';

/** Options of `createSelector` under which an equal result causes no render. */
export const REUSE_EQUAL_RESULT = {
  memoize: lruMemoize,
  memoizeOptions: { resultEqualityCheck: isEqual },
};
