/** Writes to the fake storages what the app stores at sign-in, so that it launches signed in. */
export async function storeSession({ tokenStorage, keyValueStorage }, { token, user }) {
  await tokenStorage.setToken(token);
  await keyValueStorage.setItem('session', JSON.stringify({ user, signOutReason: null }));
}
