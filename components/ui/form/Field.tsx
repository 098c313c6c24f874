import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { type PropsWithChildren, type ReactNode, useContext, useEffect, useRef } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';

import { sizes } from '@/tokens';

import { Column, Row } from '../Flex';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { RevealFieldContext } from './FormLayout';

interface FieldLabelProps {
  label: string;
  hint?: string;
  isOptional?: boolean;
}

/** The props of a field that is bound to a react-hook-form value. */
export interface BoundFieldProps<Values extends FieldValues, Output> extends FieldLabelProps {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

interface FieldProps extends Partial<FieldLabelProps>, PropsWithChildren {
  error?: string;
}

/** The label above a control, and its hint or error below. */
export function Field({ label, hint, isOptional, error, children }: FieldProps): ReactNode {
  const { t } = useTranslation();
  const fieldRef = useRef<View>(null);
  const revealField = useContext(RevealFieldContext);
  const hasError = error !== undefined;
  useEffect(() => {
    if (hasError && fieldRef.current) revealField?.(fieldRef.current);
  }, [hasError, revealField]);

  return (
    <Column ref={fieldRef} collapsable={false} gap="sm">
      {label !== undefined && (
        <Row wrap gap="xs" justify="space-between">
          <Text variant="groupLabel" color="secondaryText">
            {label}
          </Text>
          {isOptional && (
            <Text variant="caption" color="secondaryText">
              {t('form.optional')}
            </Text>
          )}
        </Row>
      )}
      {children}
      {error !== undefined && (
        <Row accessible role="alert" aria-live="polite">
          <Icon icon={CircleAlert} color="danger" size={sizes.smallIcon} />
          <Text variant="eyebrow" color="danger" fill>
            {error}
          </Text>
        </Row>
      )}
      {error === undefined && hint !== undefined && (
        <Text variant="detail" color="secondaryText">
          {hint}
        </Text>
      )}
    </Column>
  );
}
