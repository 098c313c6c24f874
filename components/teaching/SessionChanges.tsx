import { router } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { LinkedSession, TeachingSessionDetail } from '@/core/api/generated';

import { Card, RowCard } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { SectionHeader } from '../ui/SectionHeader';
import { CLASS_CHANGE_ICONS, openClassChangeForm } from './classChangeActions';
import { SessionSlotChange } from './SlotChange';

/** The changes that a class has had, the one that is pending, and those that can be requested. */
export function SessionChanges({ session }: { session: TeachingSessionDetail }): ReactNode {
  const { t } = useTranslation();
  const { id, staffId, original, replacement, pendingRequestId, allowedChanges } = session;

  /** A colleague's session is not readable, so it is no link. */
  function getPressHandler(linked: LinkedSession): (() => void) | undefined {
    return linked.lecturer.id === staffId ? () => router.push(`/sessions/${linked.id}`) : undefined;
  }

  return (
    <>
      {(original ?? replacement) && <SectionHeader title={t('teaching.change.title')} />}
      {original && (
        <Card onPress={getPressHandler(original)}>
          <SessionSlotChange oldSlot={original} newSlot={session} />
        </Card>
      )}
      {replacement && (
        <Card onPress={getPressHandler(replacement)}>
          <SessionSlotChange oldSlot={session} newSlot={replacement} />
        </Card>
      )}
      {pendingRequestId !== null && (
        <RowCard>
          <ListRow
            icon={Clock}
            tone="warning"
            title={t('teaching.change.states.requested')}
            subtitle={t('teaching.change.pendingHint')}
            onPress={() => router.push(`/requests/${pendingRequestId}`)}
          />
        </RowCard>
      )}
      {allowedChanges.length > 0 && (
        <>
          <SectionHeader title={t('teaching.change.changeTitle')} />
          <RowCard>
            {allowedChanges.map((type) => (
              <ListRow
                key={type}
                icon={CLASS_CHANGE_ICONS[type]}
                tone="warning"
                title={t(`teaching.change.actions.${type}`)}
                subtitle={t(`teaching.change.actionHints.${type}`)}
                onPress={() => openClassChangeForm(id, type)}
              />
            ))}
          </RowCard>
        </>
      )}
    </>
  );
}
