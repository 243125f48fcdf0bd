const STORAGE_KEY = 'previewOptions';

// Navigation rewrites the URL, so the first URL's query is kept for as long as the tab is open.
const options = new URLSearchParams(sessionStorage.getItem(STORAGE_KEY) ?? '');
new URLSearchParams(location.search).forEach((value, name) => options.set(name, value));
sessionStorage.setItem(STORAGE_KEY, options.toString());

/** Returns option `name` from the preview's URL, as in `/?connection=denied`. */
export function getPreviewOption(name: string): string | null {
  return options.get(name);
}
