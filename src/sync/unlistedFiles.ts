import type { RemoteListing } from './remoteListing';

/** After this long, a file that was created and never listed counts as missing. */
const LISTING_TIMEOUT_MS = 5 * 60_000;

/** Some drives list a new file only after a while. Each pass would create it again meanwhile. */
export interface UnlistedFiles {
  recordCreation: (projectId: string, fileName: string) => void;
  /** Returns `listing` with each recently created file that it lacks as a skipped file. */
  completeListing: (listing: RemoteListing) => RemoteListing;
}

export function createUnlistedFiles(): UnlistedFiles {
  const creations = new Map<string, { fileName: string; createdAtMs: number }>();

  return {
    recordCreation(projectId, fileName) {
      creations.set(projectId, { fileName, createdAtMs: performance.now() });
    },

    completeListing(listing) {
      const skippedFiles = [...listing.skippedFiles];
      for (const [projectId, { fileName, createdAtMs }] of creations) {
        const isListed = listing.projects.some((remote) => remote.projectId === projectId);
        const isExpired = performance.now() - createdAtMs > LISTING_TIMEOUT_MS;
        if (isListed || isExpired) creations.delete(projectId);
        else skippedFiles.push({ fileName, reason: 'uploading' });
      }
      return { ...listing, skippedFiles };
    },
  };
}
