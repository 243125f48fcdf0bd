import { getIncomingLinkPath } from '@/src/import-export/incomingLink';

export function redirectSystemPath(link: { path: string; initial: boolean }): string | null {
  return getIncomingLinkPath(link.path, link.initial);
}
