import { z } from 'zod';

import type { Language } from '../../../core/language.ts';
import {
  defineNotificationKind,
  formatDate,
  formatDateTime,
  type NotificationKind,
  type Reader,
} from './definition.ts';

const slotSchema = z.object({ course: z.string(), room: z.string(), startsAt: z.string() });
const substituteParametersSchema = slotSchema.extend({ colleagueName: z.string() });

/** `room` and `startsAt` are those of the replacement. */
export const classChangeSubjectSchema = slotSchema.extend({
  type: z.enum(['move', 'make_up', 'substitute']),
  oldStartsAt: z.string(),
  substituteName: z.string(),
});

export type SubstituteNotificationKind = NotificationKind<
  z.infer<typeof substituteParametersSchema>
>;

function formatSlot({ room, startsAt }: z.infer<typeof slotSchema>, reader: Reader): string {
  const roomText = { en: ` in ${room}`, vi: ` tại ${room}` }[reader.language];
  return formatDateTime(startsAt, reader) + (room && roomText);
}

export function formatClassChange(
  change: z.infer<typeof classChangeSubjectSchema>,
  reader: Reader,
): string {
  const { course, oldStartsAt, substituteName } = change;
  const slot = formatSlot(change, reader);
  const oldDate = formatDate(oldStartsAt, reader);
  const oldStart = formatDateTime(oldStartsAt, reader);
  return {
    move: {
      en: `Move ${course} from ${oldStart} to ${slot}`,
      vi: `Dời ${course} từ ${oldStart} sang ${slot}`,
    },
    make_up: {
      en: `Make up ${course} of ${oldDate} on ${slot}`,
      vi: `Dạy bù ${course} ngày ${oldDate} vào ${slot}`,
    },
    substitute: {
      en: `${substituteName} to teach ${course} on ${slot}`,
      vi: `${substituteName} dạy thay ${course} vào ${slot}`,
    },
  }[change.type][reader.language];
}

function defineSubstituteKind(
  name: string,
  refType: NotificationKind['refType'],
  buildTitles: (colleagueName: string) => Record<Language, string>,
): SubstituteNotificationKind {
  return defineNotificationKind({
    name,
    refType,
    isMailed: true,
    parametersSchema: substituteParametersSchema,
    renderText: (parameters, reader) => ({
      title: buildTitles(parameters.colleagueName)[reader.language],
      body: `${parameters.course} · ${formatSlot(parameters, reader)}`,
    }),
  });
}

export const substituteRequestedKind = defineSubstituteKind(
  'substitute_requested',
  'request',
  (name) => ({
    en: `Can you teach a class for ${name}?`,
    vi: `${name} nhờ bạn dạy thay`,
  }),
);

export const substituteAcceptedKind = defineSubstituteKind(
  'substitute_accepted',
  'request',
  (name) => ({
    en: `${name} agreed to teach your class`,
    vi: `${name} đã nhận lời dạy thay`,
  }),
);

export const substituteAssignedKind = defineSubstituteKind(
  'substitute_assigned',
  'teaching_session',
  (name) => ({
    en: `You are teaching a class for ${name}`,
    vi: `Bạn sẽ dạy thay ${name}`,
  }),
);

export const substituteReleasedKind = defineSubstituteKind(
  'substitute_released',
  'request',
  (name) => ({
    en: `You no longer need to teach for ${name}`,
    vi: `Bạn không cần dạy thay ${name} nữa`,
  }),
);

export const classChangeNotificationKinds: NotificationKind[] = [
  substituteRequestedKind,
  substituteAcceptedKind,
  substituteAssignedKind,
  substituteReleasedKind,
];
