export { accountChanged, selectAccount, selectIsSignedIn } from './account-slice';
export { expireSession, readSession, storedAccount } from './session';
export { completeSignIn, signIn } from './sign-in';
export { deleteAccount, discardSession, signOut } from './sign-out';
