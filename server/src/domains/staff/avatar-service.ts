import type { Actor } from '../../core/actor.ts';
import type { AppContext } from '../../core/context.ts';
import { attachImage, detachFile } from '../file/service.ts';
import * as repository from './profile-repository.ts';
import type { Profile } from './profile-schemas.ts';
import { getProfile } from './profile-service.ts';

/** A null `fileId` removes the avatar. */
export async function setAvatar(
  context: AppContext,
  actor: Actor,
  fileId: string | null,
): Promise<Profile> {
  await context.database.transaction(async (transaction) => {
    const { avatarFileId } = await repository.lockProfile(transaction, actor.staffId);
    if (fileId) await attachImage(transaction, actor, fileId);
    if (avatarFileId) await detachFile(transaction, avatarFileId);
    await repository.updateProfile(transaction, actor.staffId, { avatarFileId: fileId });
  });
  return getProfile(context, actor);
}
