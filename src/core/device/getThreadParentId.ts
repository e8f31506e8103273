/** Returns the parent id of the thread that `deepLinkUrl` opens, or null for any other screen. */
export function getThreadParentId(deepLinkUrl: string): string | null {
  return /\/threads\/([^/?]+)/.exec(deepLinkUrl)?.[1] ?? null;
}
