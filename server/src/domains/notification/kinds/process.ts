import { z } from 'zod';

import { defineNotificationKind, type NotificationKind } from './definition.ts';

export const processStepActivatedKind = defineNotificationKind({
  name: 'process_step_activated',
  refType: 'process',
  isMailed: true,
  parametersSchema: z.object({
    processName: z.string(),
    starterName: z.string(),
    stepName: z.string(),
    stepNumber: z.int(),
    stepCount: z.int(),
  }),
  renderText: ({ processName, starterName, stepName, stepNumber, stepCount }, { language }) =>
    ({
      en: {
        title: `${processName} needs your decision`,
        body: `${starterName} · Step ${stepNumber} of ${stepCount}: ${stepName}`,
      },
      vi: {
        title: `${processName} đang chờ bạn duyệt`,
        body: `${starterName} · Bước ${stepNumber}/${stepCount}: ${stepName}`,
      },
    })[language],
});

export const processDecidedKind = defineNotificationKind({
  name: 'process_decided',
  refType: 'process',
  isMailed: true,
  parametersSchema: z.object({
    processName: z.string(),
    decision: z.enum(['approved', 'rejected']),
    actorName: z.string(),
    comment: z.string().nullable(),
  }),
  renderText({ processName, decision, actorName, comment }, { language }) {
    const text = {
      en: {
        approved: `${processName} was approved`,
        rejected: `${processName} was rejected`,
        lastStep: `${actorName} approved the last step`,
      },
      vi: {
        approved: `${processName} đã được duyệt`,
        rejected: `${processName} bị từ chối`,
        lastStep: `${actorName} đã duyệt bước cuối cùng`,
      },
    }[language];
    return { title: text[decision], body: comment ? `${actorName}: ${comment}` : text.lastStep };
  },
});

export const processNotificationKinds: NotificationKind[] = [
  processStepActivatedKind,
  processDecidedKind,
];
