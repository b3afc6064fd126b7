/** Returns the key of the directory that holds every size of one avatar. */
export function getAvatarKey(avatarId: string): string {
  return `avatars/${avatarId}`;
}

/** Returns the key of one stored size of the avatar at `avatarKey`. `size` is one of `AVATAR_SIZES`. */
export function getAvatarFileKey(avatarKey: string, size: number): string {
  return `${avatarKey}/${size}.jpg`;
}

/** Returns the key of the directory that holds a Creator's cached QR code and banners. */
export function getPromotionKey(creatorId: string): string {
  return `promotion/${creatorId}`;
}
