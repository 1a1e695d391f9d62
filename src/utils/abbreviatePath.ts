/** Replaces a leading `homeDirectory` with `~`. */
export function abbreviatePath(absolutePath: string, homeDirectory: string): string {
  const isInHome = homeDirectory !== '' && `${absolutePath}/`.startsWith(`${homeDirectory}/`);
  return isInHome ? `~${absolutePath.slice(homeDirectory.length)}` : absolutePath;
}
