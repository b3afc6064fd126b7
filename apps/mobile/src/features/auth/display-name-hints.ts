import type { Role } from '@reach/contracts/users';

export const DISPLAY_NAME_HINTS: Record<Role, string> = {
  seeker: "Creators see this name. To stay private, don't use your real name.",
  creator: 'The name your audience knows you by. It appears on your public profile.',
};
