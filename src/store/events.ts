import { createAction } from '@reduxjs/toolkit';

/** Records were committed, by a user action on this phone or by a sync. */
export const recordsChanged = createAction<{ source: 'local' | 'sync' }>('app/recordsChanged');
