import type { ServerSettings } from '../config/environment.ts';

/** The address of the walk's public page. */
export function getShareUrl(settings: ServerSettings, walkId: string): string {
  return `${settings.publicUrl}/w/${walkId}`;
}
