import type { Role } from '@reach/contracts/users';
import { sql, type Column, type SQL } from 'drizzle-orm';

/** What the console shows of a user. It has no email address. */
export interface UserSummary {
  id: string;
  role: Role;
  displayName: string;
  customerNumber: number;
  isSuspended: boolean;
  isDeleted: boolean;
  isVerified: boolean;
  handle: string | null;
  avatarKey: string | null;
}

/** Returns a subquery for the user whose id is in `userIdColumn`, so that one row can hold several users. */
export function selectUserSummary(userIdColumn: Column): SQL<UserSummary> {
  // Drizzle omits the table name of a column at the top level of a selected expression, but not of a nested one.
  const isSelectedUser = sql`account.id = ${userIdColumn}`;
  return sql<UserSummary>`(
    select json_build_object(
      'id', account.id,
      'role', account.role,
      'displayName', account.display_name,
      'customerNumber', account.customer_number,
      'isSuspended', account.suspended_at is not null,
      'isDeleted', account.deleted_at is not null,
      'isVerified', profile.verified_at is not null,
      'handle', profile.handle,
      'avatarKey', profile.avatar_key
    )
    from users account left join creator_profiles profile on profile.user_id = account.id
    where ${isSelectedUser}
  )`;
}
