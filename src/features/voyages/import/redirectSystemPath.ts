/** "Open in" starts the app with the file's URL, which leads to the import screen. Other links pass unchanged. */
export function redirectSystemPath({ path }: { path: string }): string {
  return path.startsWith('file:') ? `/import?uri=${encodeURIComponent(path)}` : path;
}
