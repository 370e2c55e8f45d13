import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface SessionIdentity {
  userId: string;
  sessionId: string;
  deviceId: string;
}

export type SignOutReason = 'requested' | 'revoked' | 'pin_lockout' | 'pin_forgotten' | 'account_deleted';

interface SessionState {
  identity: SessionIdentity | null;
  selectedMembershipId: string | null;
  /** Explained on the Welcome screen. */
  signOutReason: SignOutReason | null;
  /** Stored so that the code screen survives the app being killed during a trip to the mail app. */
  signInRequest: { email: string; requestedAt: number } | null;
  /** From an invite link; kept until Join Home opens, which may be after a sign-in. */
  pendingInviteCode: string | null;
}

const initialState: SessionState = {
  identity: null,
  selectedMembershipId: null,
  signOutReason: null,
  signInRequest: null,
  pendingInviteCode: null,
};

/** Every slice that holds a home's data removes it on this action. */
export const membershipEnded = createAction<string>('session/membershipEnded');

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    signedIn: (state, action: PayloadAction<SessionIdentity>) => ({
      ...initialState,
      identity: action.payload,
      pendingInviteCode: state.pendingInviteCode,
    }),
    signedOut: (_state, action: PayloadAction<SignOutReason>) => ({ ...initialState, signOutReason: action.payload }),
    homeSelected(state, action: PayloadAction<string>) {
      state.selectedMembershipId = action.payload;
    },
    signInRequestChanged(state, action: PayloadAction<SessionState['signInRequest']>) {
      state.signInRequest = action.payload;
    },
    pendingInviteCodeChanged(state, action: PayloadAction<string | null>) {
      state.pendingInviteCode = action.payload;
    },
  },
});

export const { signedIn, signedOut, homeSelected, signInRequestChanged, pendingInviteCodeChanged } =
  sessionSlice.actions;
