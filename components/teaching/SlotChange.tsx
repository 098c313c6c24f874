import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Person, SessionSlot } from '@/core/api/generated';
import { joinMetadata } from '@/core/i18n/format';
import { type Formatters, useFormatters } from '@/core/i18n/useFormatters';
import { createThemedStyles } from '@/core/theme';
import { radii, sizes, spacing } from '@/tokens';

import { Avatar } from '../ui/Avatar';
import { Column, Row } from '../ui/Flex';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { useSessionFormatters } from './useSessionFormatters';

interface TimeSlot {
  date: string;
  startTime: string;
  endTime: string;
  room: string;
}

/** A change swaps either the time and room, or the lecturer. */
type ChangeSide = TimeSlot | Person;

export function buildTimeSlot(
  { getLocalDate, formatTime }: Formatters,
  { startsAt, endsAt, room }: Omit<SessionSlot, 'lecturer'>,
): TimeSlot {
  return {
    date: getLocalDate(startsAt),
    startTime: formatTime(startsAt),
    endTime: formatTime(endsAt),
    room,
  };
}

function SideTile({ side, isOld }: { side: ChangeSide; isOld: boolean }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatTileDate } = useSessionFormatters();
  const label = t(isOld ? 'teaching.change.oldSlot' : 'teaching.change.newSlot');
  const tileStyle = [styles.tile, isOld ? styles.oldTile : styles.newTile];
  const color = isOld ? 'secondaryText' : 'text';
  const emphasis = isOld
    ? ({ color, style: styles.struckText } as const)
    : ({ color: 'warning' } as const);

  if ('fullName' in side) {
    return (
      <Column
        accessible
        role="group"
        aria-label={joinMetadata(label, side.fullName)}
        gap="xs"
        style={tileStyle}
      >
        <Avatar person={side} size={sizes.largeIcon} />
        <Text variant="label" {...emphasis}>
          {side.fullName}
        </Text>
      </Column>
    );
  }
  const date = formatTileDate(side.date);
  const times = `${side.startTime}–${side.endTime}`;
  const room = side.room || t('teaching.noRoom');
  return (
    <Column
      accessible
      role="group"
      aria-label={joinMetadata(label, date, times, room)}
      style={tileStyle}
    >
      <Text variant="rowTitle" {...emphasis}>
        {date}
      </Text>
      <Text variant="time" color={color} style={isOld && styles.struckText}>
        {times}
      </Text>
      <Text variant="detail" color={color}>
        {room}
      </Text>
    </Column>
  );
}

interface SlotChangeProps {
  oldSide: ChangeSide;
  newSide?: ChangeSide | null;
  /** Shown while there is no `newSide`. */
  placeholder?: string;
}

/** The old slot, an arrow and the new slot. */
export function SlotChange({ oldSide, newSide, placeholder }: SlotChangeProps): ReactNode {
  const styles = useStyles();
  return (
    <Row align="stretch" gap="xs">
      <SideTile side={oldSide} isOld />
      <Column justify="center">
        <Icon icon={ArrowRight} color="secondaryText" size={sizes.smallIcon} />
      </Column>
      {newSide ? (
        <SideTile side={newSide} isOld={false} />
      ) : (
        <Column justify="center" style={[styles.tile, styles.emptyTile]}>
          <Text variant="eyebrow" color="warning" align="center">
            {placeholder}
          </Text>
        </Column>
      )}
    </Row>
  );
}

/** Shows whichever differs between two sessions: the lecturer, or else the time and room. */
export function SessionSlotChange({
  oldSlot,
  newSlot,
}: Record<'oldSlot' | 'newSlot', SessionSlot>): ReactNode {
  const formatters = useFormatters();
  const buildSide = (slot: SessionSlot): ChangeSide =>
    oldSlot.lecturer.id === newSlot.lecturer.id ? buildTimeSlot(formatters, slot) : slot.lecturer;
  return <SlotChange oldSide={buildSide(oldSlot)} newSide={buildSide(newSlot)} />;
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    flex: 1,
    paddingVertical: spacing.md,
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
    borderRadius: radii.input,
  },
  oldTile: { backgroundColor: colors.inset },
  newTile: { backgroundColor: colors.tones.warning.tint },
  emptyTile: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.tones.warning.fill },
  struckText: { textDecorationLine: 'line-through' },
}));
