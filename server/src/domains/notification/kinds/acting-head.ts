import { z } from 'zod';

import { defineNotificationKind, formatDate } from './definition.ts';

export const actingHeadChangedKind = defineNotificationKind({
  name: 'acting_head_changed',
  refType: 'acting_head',
  isMailed: true,
  parametersSchema: z.object({
    change: z.enum(['appointed', 'ended']),
    unitName: z.string(),
    from: z.iso.date(),
    to: z.iso.date(),
    /** Null when the recipient is the acting head. */
    actingHeadName: z.string().nullable(),
  }),
  renderText({ change, unitName, from, to, actingHeadName }, reader) {
    const englishSubject = actingHeadName === null ? 'You are' : `${actingHeadName} is`;
    const vietnameseSubject = actingHeadName ?? 'Bạn';
    const titles = {
      en: {
        appointed: `${englishSubject} named acting head`,
        ended: `${englishSubject} no longer acting head`,
      },
      vi: {
        appointed: `${vietnameseSubject} được ủy quyền phê duyệt`,
        ended: `${vietnameseSubject} không còn được ủy quyền phê duyệt`,
      },
    };
    const dates = [...new Set([from, to])].map((date) => formatDate(date, reader)).join(' – ');
    return { title: titles[reader.language][change], body: `${unitName} · ${dates}` };
  },
});
