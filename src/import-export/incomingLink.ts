/** iOS passes a file to the app as a `file:` URL, and Android as a `content:` URL. */
const FILE_URL_PATTERN = /^(file|content):/i;

/** Returns the route for a `url` from the system, or null to stay on the current screen. */
export function getIncomingLinkPath(url: string, isLaunch: boolean): string | null {
  if (FILE_URL_PATTERN.test(url)) return `/import?url=${encodeURIComponent(url)}`;
  // Once the app is running, any other link could replace a show or open a second one above it.
  return isLaunch ? url : null;
}
