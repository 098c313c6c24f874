import { t } from 'i18next';

import type { Person, ProcessAnswer, ProcessInstance, StepAssignee } from '@/core/api/generated';
import { getLocale } from '@/core/i18n';
import { formatDate, joinMetadata } from '@/core/i18n/format';

/** An answer, such as a grade of 7.25, is shown unrounded. */
const EXACT_NUMBER_FORMAT = { maximumFractionDigits: 10 };

/** A short name: the office, "Human Resources" or the person. */
export function getAssigneeName({ kind, unitName, person }: StepAssignee): string | undefined {
  if (kind === 'hr' || kind === 'hr_fallback') return t('process.assignees.hr');
  return kind === 'office' && unitName !== null ? unitName : person?.fullName;
}

export function describeActor(actor: Person, onBehalfOf: Person | null): string {
  return joinMetadata(
    actor.fullName,
    onBehalfOf && t('approval.actingHead.onBehalfOf', { name: onBehalfOf.fullName }),
  );
}

/** Who decides, and in what capacity. */
export function describeAssignee({ kind, unitName, person, onBehalfOf }: StepAssignee): string {
  if (person && onBehalfOf) return describeActor(person, onBehalfOf);
  switch (kind) {
    case 'unit_head':
    case 'office':
      return joinMetadata(person?.fullName, t('process.assignees.head', { unitName }));
    case 'colleague':
      return person
        ? joinMetadata(person.fullName, t('process.assignees.colleague'))
        : t('process.assignees.unnamedColleague');
    case 'hr':
      return joinMetadata(person?.fullName, t('process.assignees.hr'));
    case 'hr_fallback':
      return unitName === null
        ? t('process.assignees.hrForColleague')
        : t('process.assignees.hrForUnit', { unitName });
    case 'nobody':
      return t('process.assignees.nobody');
  }
}

export function describePosition({ currentStep, steps }: ProcessInstance): string {
  return t('process.progress.step', { stepNumber: currentStep, stepCount: steps.length });
}

/** "Step 2 of 3 · waiting for Finance", or how the process ended. */
export function describeProgress(process: ProcessInstance): string {
  const { status, currentStep, steps } = process;
  if (status !== 'in_progress') {
    return t(`process.progress.${status}`, { stepNumber: currentStep, stepCount: steps.length });
  }
  const activeStep = steps.find(({ state }) => state === 'active');
  const name = activeStep && getAssigneeName(activeStep.assignee);
  return joinMetadata(
    describePosition(process),
    name ? t('process.progress.waitingFor', { name }) : t('process.progress.noApprover'),
  );
}

export function formatAnswer({ type, value, file, person }: ProcessAnswer): string {
  if (typeof value === 'boolean') return t(value ? 'process.yes' : 'process.no');
  if (typeof value === 'number') return value.toLocaleString(getLocale(), EXACT_NUMBER_FORMAT);
  if (type === 'date') return formatDate(getLocale(), value, 'withYear');
  return file?.name ?? person?.fullName ?? value;
}

/** The first short text answer, which distinguishes processes of the same template. */
export function getSubject({ answers }: ProcessInstance): string | undefined {
  const answer = answers.find(({ type }) => type === 'text');
  return answer && formatAnswer(answer);
}
