/** `avatarKey` has the form `avatars/UUID`, and changes with every upload. */
export function getAvatarUrl(baseUrl: string, avatarKey: string | null): string | null {
  return avatarKey && `${baseUrl}/media/${avatarKey}`;
}

export function getProfileUrl(baseUrl: string, handle: string): string {
  return `${baseUrl}/@${handle}`;
}
