import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ProcessTemplateDetail } from '@/core/api/generated';
import { describeAssignee } from '@/domains/process/descriptions';

import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Flex';
import { Icon } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { Notice } from '../ui/Notice';
import { SectionHeader } from '../ui/SectionHeader';
import { Text } from '../ui/Text';
import { Timeline } from '../ui/Timeline';
import { ASSIGNEE_ICONS, FIELD_ICONS, GROUP_APPEARANCES } from './processAppearance';

export function TemplateOverview({ template }: { template: ProcessTemplateDetail }): ReactNode {
  const { t } = useTranslation();
  const { name, group, description, formSchema, steps, archived } = template;
  const appearance = GROUP_APPEARANCES[group];
  return (
    <>
      {archived && <Notice tone="warning" message={t('errors.process_template_archived')} />}
      <Card>
        <Row gap="md">
          <IconTile {...appearance} isLarge />
          <Column fill>
            <Text variant="groupLabel" color={appearance.tone}>
              {t(`process.groups.${group}`)}
            </Text>
            <Text role="heading" variant="section">
              {name}
            </Text>
          </Column>
        </Row>
        {description !== '' && <Text color="secondaryText">{description}</Text>}
      </Card>

      <SectionHeader
        title={t('process.template.deciders')}
        caption={t('process.stepCount', { count: steps.length })}
      />
      <Timeline
        entries={steps.map((step) => ({
          title: step.name,
          subtitle: describeAssignee(step.assignee),
          person: step.assignee.person,
          icon: ASSIGNEE_ICONS[step.assignee.kind],
        }))}
      />

      {formSchema.length > 0 && (
        <>
          <SectionHeader
            title={t('process.template.fields')}
            caption={t('process.fieldCount', { count: formSchema.length })}
          />
          <Card>
            {formSchema.map(({ key, label, type, required }) => (
              <Row key={key} accessible gap="md">
                <Icon icon={FIELD_ICONS[type]} color="secondaryText" />
                <Text fill>{label}</Text>
                {!required && (
                  <Text variant="caption" color="secondaryText">
                    {t('form.optional')}
                  </Text>
                )}
              </Row>
            ))}
          </Card>
        </>
      )}
    </>
  );
}
