import { defineEndpoint, signedUrlSchema } from './endpoint';

export const LARGEST_AVATAR_SIZE = 1080;

/** The side lengths, in pixels, at which every avatar is stored. */
export const AVATAR_SIZES = [192, 540, LARGEST_AVATAR_SIZE];

/** Returns the URL of the smallest stored size that covers `pixelSize`. A plain `avatarUrl` serves the largest. */
export function getSizedAvatarUrl(avatarUrl: string, pixelSize: number): string {
  return `${avatarUrl}?size=${AVATAR_SIZES.find((size) => size >= pixelSize) ?? LARGEST_AVATAR_SIZE}`;
}

/** Returns the character that is shown for a user without a photo. */
export function getInitial(displayName: string): string {
  return Array.from(displayName.trim())[0]?.toUpperCase() ?? '';
}

export const createAvatarUploadUrlEndpoint = defineEndpoint({
  method: 'POST',
  path: '/v1/me/avatar/upload-url',
  summary: 'Get a signed URL to PUT the profile photo to',
  access: 'creator',
  response: signedUrlSchema,
});
