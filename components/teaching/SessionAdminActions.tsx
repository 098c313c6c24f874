import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { describeError } from '@/core/api/errors';
import type { TeachingSessionDetail } from '@/core/api/generated';
import { useDeleteSessions } from '@/domains/teaching/queries';

import { Button } from '../ui/Button';
import { Row } from '../ui/Flex';
import { navigateBack } from '../ui/navigateBack';
import { Notice } from '../ui/Notice';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { useToast } from '../ui/Toast';

function RemoveSessionSheet({
  session,
  onClose,
}: {
  session: TeachingSessionDetail;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const toast = useToast();
  const {
    mutate: deleteSessions,
    isPending,
    variables: pendingScope,
    error,
  } = useDeleteSessions(session.id);

  function leaveScreen(): void {
    onClose();
    toast.showSuccess(t('teaching.timetable.removed'));
    navigateBack();
  }

  function renderButton(scope: 'single' | 'following', label: string): ReactNode {
    return (
      <Button
        variant="danger"
        label={label}
        isBusy={isPending && pendingScope === scope}
        isDisabled={isPending && pendingScope !== scope}
        onPress={() => deleteSessions(scope, { onSuccess: leaveScreen })}
      />
    );
  }

  return (
    <Sheet title={t('teaching.timetable.remove')} onClose={onClose}>
      <Text color="secondaryText">
        {t('teaching.timetable.removeMessage', {
          course: session.course,
          lecturer: session.lecturer.fullName,
        })}
      </Text>
      {error && <Notice tone="danger" message={describeError(error)} />}
      {renderButton('single', t('teaching.timetable.removeSingle'))}
      {session.followingCount > 0 &&
        renderButton(
          'following',
          t('teaching.timetable.removeFollowing', { count: session.followingCount }),
        )}
    </Sheet>
  );
}

export function SessionAdminActions({ session }: { session: TeachingSessionDetail }): ReactNode {
  const { t } = useTranslation();
  const [isRemoving, setIsRemoving] = useState(false);
  return (
    <Row>
      <Button
        fill
        variant="danger"
        icon={Trash}
        label={t('actions.remove')}
        onPress={() => setIsRemoving(true)}
      />
      <Button
        fill
        icon={Pencil}
        label={t('actions.edit')}
        onPress={() => router.push(`/admin/timetable/${session.id}`)}
      />
      {isRemoving && <RemoveSessionSheet session={session} onClose={() => setIsRemoving(false)} />}
    </Row>
  );
}
