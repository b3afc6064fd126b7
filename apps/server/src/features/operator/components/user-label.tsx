import { getInitial, getSizedAvatarUrl } from '@reach/contracts/avatars';
import { selectPortraitGradient } from '@reach/contracts/palette';
import type { VNode } from 'preact';
import { getAvatarUrl } from '../../users/public-urls';
import type { UserSummary } from '../user-summary';

const AVATAR_PIXEL_SIZE = 80;

function Avatar({ user }: { user: UserSummary }): VNode {
  const avatarPath = getAvatarUrl('', user.avatarKey);
  if (avatarPath) return <img class="avatar" src={getSizedAvatarUrl(avatarPath, AVATAR_PIXEL_SIZE)} alt="" />;

  const gradient = selectPortraitGradient(user.displayName);
  return (
    <span class="avatar" style={{ background: `linear-gradient(135deg, ${gradient.join()})` }} aria-hidden="true">
      {getInitial(user.displayName)}
    </span>
  );
}

export function UserLabel({ user }: { user: UserSummary }): VNode {
  return (
    <div class="user">
      <Avatar user={user} />
      <div>
        <strong>
          <bdi>{user.displayName}</bdi>
        </strong>{' '}
        {user.isVerified && <span class="badge accent">Verified</span>}{' '}
        {user.isSuspended && <span class="badge danger">Suspended</span>}
        <p class="caption">{user.handle ? `@${user.handle}` : `Seeker ${user.customerNumber}`}</p>
      </div>
    </div>
  );
}
