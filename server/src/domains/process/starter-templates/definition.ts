import type { Language } from '../../../core/language.ts';
import type { FormField } from '../../../database/schema/process.ts';
import type { Office, StepInput, Template } from '../template-schemas.ts';

type Translated<Value = string> = Record<Language, Value>;

interface StarterField extends Pick<FormField, 'key' | 'type'> {
  label: Translated;
  options?: Translated<string[]>;
  /** Defaults to true. */
  required?: boolean;
}

interface StarterStep extends Pick<StepInput, 'actorRole' | 'unitScoped' | 'actorFieldKey'> {
  name: Translated;
  office?: Office;
}

export interface StarterDefinition {
  /** Stored in `starterKey`, so it may not change without a migration. */
  key: string;
  group: Template['group'];
  name: Translated;
  description: Translated;
  fields: StarterField[];
  steps: StarterStep[];
}

function defineOfficeStep(office: Office, name: Translated): StarterStep {
  return { name, actorRole: 'approver', unitScoped: false, office };
}

export const commonSteps = {
  head: {
    name: { en: 'Unit endorsement', vi: 'Đơn vị thông qua' },
    actorRole: 'approver',
    unitScoped: true,
  },
  hr: {
    name: { en: 'HR review', vi: 'Thẩm định nhân sự' },
    actorRole: 'hr_admin',
    unitScoped: false,
  },
  academicAffairs: defineOfficeStep('academicAffairs', {
    en: 'Academic approval',
    vi: 'Phê duyệt đào tạo',
  }),
  research: defineOfficeStep('research', { en: 'Scientific review', vi: 'Thẩm định khoa học' }),
  facilities: defineOfficeStep('facilities', { en: 'Technical review', vi: 'Thẩm định kỹ thuật' }),
  finance: defineOfficeStep('finance', { en: 'Budget approval', vi: 'Duyệt kinh phí' }),
  rectorate: defineOfficeStep('rectorate', { en: 'Final approval', vi: 'Phê duyệt cuối cùng' }),
} satisfies Record<Office | 'head' | 'hr', StarterStep>;
