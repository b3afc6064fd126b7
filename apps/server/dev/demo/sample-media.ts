import { readFileSync } from 'node:fs';

/** Eight seconds of H.264 video with a silent AAC track. */
export const SAMPLE_VIDEO = readFileSync(new URL('sample-reply.mp4', import.meta.url));
export const SAMPLE_POSTER = readFileSync(new URL('sample-poster.jpg', import.meta.url));
