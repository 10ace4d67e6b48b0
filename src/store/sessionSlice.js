import { createSlice } from '@reduxjs/toolkit';

const initialState = {
  /** @type {'launching' | 'launch_failed' | 'signed_out' | 'signed_in'} */
  status: 'launching',
  user: null,
  organization: null,
  /** @type {'expired' | 'deactivated' | null} Set when the server rejected the refresh token. */
  endReason: null,
  isSigningIn: false,
  /** @type {'cancelled' | 'account_not_authorized' | 'offline' | 'server_error' | 'storage_failed' | 'session_ended' | null} */
  signInErrorCode: null,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    launchStarted: () => initialState,
    launchFailed: () => ({ ...initialState, status: 'launch_failed' }),
    signInStarted(state) {
      state.isSigningIn = true;
      state.signInErrorCode = null;
    },
    signInFinished(state, { payload: errorCode = null }) {
      state.isSigningIn = false;
      state.signInErrorCode = errorCode;
    },
    sessionChanged: (state, { payload }) => ({ ...state, ...payload }),
    sessionOpened(state) {
      state.status = 'signed_in';
    },
    signedOut: (state, { payload: signInErrorCode = null }) => ({
      ...initialState,
      status: 'signed_out',
      signInErrorCode,
    }),
  },
});

export const {
  launchStarted,
  launchFailed,
  signInStarted,
  signInFinished,
  sessionChanged,
  sessionOpened,
  signedOut,
} = sessionSlice.actions;
