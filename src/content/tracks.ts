import tracksJson from '../../assets/content/tracks.json';
import type { Track } from './types';

/** In course order. */
export function listTracks(): readonly Track[] {
  return tracksJson as Track[];
}

export function getTrack(trackId: string): Track {
  const track = listTracks().find(({ id }) => id === trackId);
  if (!track) throw new Error(`Unknown trackId "${trackId}"`);
  return track;
}
