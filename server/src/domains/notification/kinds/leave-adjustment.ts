import { z } from 'zod';

import { languageSchema } from '../../../core/language.ts';
import { defineNotificationKind } from './definition.ts';

export const leaveBalanceAdjustedKind = defineNotificationKind({
  name: 'leave_balance_adjusted',
  refType: 'leave_balance',
  isMailed: false,
  parametersSchema: z.object({
    leaveTypeNames: z.record(languageSchema, z.string()),
    year: z.int(),
    days: z.number(),
    reason: z.string(),
  }),
  renderText({ leaveTypeNames, year, days, reason }, { language }) {
    const { title, unit } = {
      en: { title: 'Your leave balance was adjusted', unit: Math.abs(days) === 1 ? 'day' : 'days' },
      vi: { title: 'Quỹ phép của bạn đã được điều chỉnh', unit: 'ngày' },
    }[language];
    const amount = days.toLocaleString(language, { signDisplay: 'always' });
    return { title, body: `${leaveTypeNames[language]} ${year} · ${amount} ${unit} · ${reason}` };
  },
});
