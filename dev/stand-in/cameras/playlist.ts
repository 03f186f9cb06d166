import { SECOND_MS } from '@/lib/time';

const SEGMENT_SECONDS = 4;
const SEGMENTS_PER_CLIP = 2;
const WINDOW_SEGMENT_COUNT = 6;

/** A live playlist: a sliding window over endless repeats of `clip`. */
export function buildLivePlaylist(clip: string, elapsedMs: number): string {
  const firstSequence = Math.floor(elapsedMs / (SEGMENT_SECONDS * SECOND_MS));
  const lines = [
    '#EXTM3U',
    '#EXT-X-VERSION:7',
    `#EXT-X-TARGETDURATION:${SEGMENT_SECONDS}`,
    `#EXT-X-MEDIA-SEQUENCE:${firstSequence}`,
    `#EXT-X-DISCONTINUITY-SEQUENCE:${Math.floor(firstSequence / SEGMENTS_PER_CLIP)}`,
    `#EXT-X-MAP:URI="${clip}-init.mp4"`,
  ];
  for (let sequence = firstSequence; sequence < firstSequence + WINDOW_SEGMENT_COUNT; sequence++) {
    const segmentIndex = sequence % SEGMENTS_PER_CLIP;
    // The clip's timestamps restart with each repeat.
    if (segmentIndex === 0 && sequence > firstSequence) lines.push('#EXT-X-DISCONTINUITY');
    lines.push(`#EXTINF:${SEGMENT_SECONDS}.0,`, `${clip}-${segmentIndex}.m4s?sequence=${sequence}`);
  }
  return `${lines.join('\n')}\n`;
}
