import type { Language } from '../../core/language.ts';
import type { FormField, TemplateRow, TemplateStep } from '../../database/schema/process.ts';
import type { AuditedChange, AuditSnapshot } from '../audit/service.ts';
import type { StepUnit } from './template-repository.ts';

// An audit value is a flat list, so each field and step becomes one line in the editor's language.
const LABELS = {
  en: {
    text: 'short text',
    multiline: 'long text',
    number: 'number',
    date: 'date',
    select: 'choice',
    boolean: 'yes or no',
    file: 'file',
    staff: 'colleague',
    required: 'required',
    approver: 'unit head',
    hr_admin: 'HR',
    lecturer: 'named colleague',
    unitScoped: 'applicant’s unit',
  },
  vi: {
    text: 'văn bản ngắn',
    multiline: 'văn bản dài',
    number: 'số',
    date: 'ngày',
    select: 'lựa chọn',
    boolean: 'có hoặc không',
    file: 'tệp',
    staff: 'đồng nghiệp',
    required: 'bắt buộc',
    approver: 'trưởng đơn vị',
    hr_admin: 'nhân sự',
    lecturer: 'đồng nghiệp được chỉ định',
    unitScoped: 'đơn vị của người nộp',
  },
};

function formatLine(name: string, details: (string | false | undefined)[]): string {
  return `${name} (${details.filter(Boolean).join(' · ')})`;
}

function buildSnapshot(
  { name, group, description, archived, formSchema, steps }: TemplateRow,
  units: StepUnit[],
  language: Language,
): AuditSnapshot {
  const labels = LABELS[language];
  const describeField = ({ label, type, required, options }: FormField): string =>
    formatLine(label, [labels[type], required && labels.required, options?.join(' / ')]);
  const describeStep = (step: TemplateStep): string =>
    formatLine(step.name, [
      labels[step.actorRole],
      units.find(({ id }) => id === step.actorUnitId)?.name,
      formSchema.find(({ key }) => key === step.actorFieldKey)?.label,
      step.unitScoped && labels.unitScoped,
    ]);
  return {
    name,
    group,
    description,
    archived,
    formFields: formSchema.map(describeField),
    steps: steps.map(describeStep),
  };
}

export function describeTemplateChange(
  oldTemplate: TemplateRow | null,
  newTemplate: TemplateRow,
  units: StepUnit[],
  language: Language,
): AuditedChange {
  return {
    entityType: 'process_template',
    entityId: newTemplate.id,
    entityName: newTemplate.name,
    oldValues: oldTemplate && buildSnapshot(oldTemplate, units, language),
    newValues: buildSnapshot(newTemplate, units, language),
  };
}
