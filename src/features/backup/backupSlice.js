// When the last backup was made, and when to ask for the next.
import { createSlice } from '@reduxjs/toolkit';
import { updateBackupStatus } from '../../database/backups';
import { DAY } from '../../domain/days';

const PROMPT_AFTER = 30 * DAY;

export const backupSlice = createSlice({
  name: 'backup',
  // promptAt is null while the last backup holds every change.
  initialState: { lastBackupAt: null, promptAt: null, canUndoRestore: false },
  reducers: {
    backupStatusChanged: (state, { payload }) => ({ ...state, ...payload }),
    dataRestored: (state) => ({ ...state, canUndoRestore: true }),
  },
});

export const { backupStatusChanged, dataRestored } = backupSlice.actions;
export const selectBackupStatus = backupSlice.selectSlice;

const changeStatus =
  (changes) =>
  async (dispatch, _, { database }) => {
    await database.transaction((sql) => updateBackupStatus(sql, changes));
    dispatch(backupStatusChanged(changes));
  };

export const noteBackup =
  () =>
  (dispatch, _, { clock }) =>
    dispatch(changeStatus({ lastBackupAt: clock.now(), promptAt: null }));

export const promptLater =
  () =>
  (dispatch, _, { clock }) =>
    dispatch(changeStatus({ promptAt: clock.now() + PROMPT_AFTER }));

export const noteChange = () => async (dispatch, getState) => {
  if (selectBackupStatus(getState()).promptAt === null) await dispatch(promptLater());
};
