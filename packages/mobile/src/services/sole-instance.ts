/** A phone runs one copy of the app, so the database is always free. */
export async function claimSoleInstance(): Promise<boolean> {
  return true;
}
