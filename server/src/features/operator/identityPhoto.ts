import type { Keys } from '../../security/keys';
import type { Operator } from './Operator';

/** The viewing is in the log, committed, before the photo is opened. */
export async function viewIdentityPhoto(
  operator: Operator,
  keys: Keys,
  memberNo: string,
): Promise<{ photo: Buffer; mediaType: string }> {
  const { memberId, mediaType, sealed } = await operator.transaction('write', () =>
    operator.row<{ memberId: string; mediaType: string; sealed: Buffer }>(
      `select member_id as "memberId", media_type as "mediaType", sealed_photo as sealed
       from ops.view_identity_photo($1)`,
      [memberNo],
    ),
  );
  try {
    return { photo: keys.open(sealed, memberId), mediaType };
  } catch (cause) {
    throw new Error("The photo does not open. Is SECRET_KEY the server's?", { cause });
  }
}
