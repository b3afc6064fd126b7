/** Returns the key of one stored size of the avatar at `avatarKey`. `size` is one of `AVATAR_SIZES`. */
export function getAvatarFileKey(avatarKey: string, size: number): string {
  return `${avatarKey}/${size}.jpg`;
}
