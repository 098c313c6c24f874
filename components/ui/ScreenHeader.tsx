import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing, typography } from '@/tokens';

import { Column, Row } from './Flex';
import { IconButton } from './IconButton';
import { navigateBack } from './navigateBack';
import { Text } from './Text';
import { useIsNarrow } from './windowMetrics';

const TITLE_VARIANTS = { tab: 'tabTitle', stack: 'title', form: 'title' } as const;
const NARROW_TITLE_VARIANTS = {
  tab: 'heroTitle',
  stack: 'narrowTitle',
  form: 'narrowTitle',
} as const;

export interface ScreenHeaderProps {
  title: string;
  /** `tab` has a large title, `stack` a Back button, and `form` a Close button. */
  variant?: 'tab' | 'stack' | 'form';
  /** The small line of live context above the title. */
  eyebrow?: string;
  actions?: ReactNode;
}

export function ScreenHeader({
  title,
  variant = 'stack',
  eyebrow,
  actions,
}: ScreenHeaderProps): ReactNode {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  const titleVariants = isNarrow ? NARROW_TITLE_VARIANTS : TITLE_VARIANTS;
  return (
    <Row gap={isNarrow ? 'sm' : 'md'} style={styles.header}>
      {variant === 'stack' && (
        <IconButton icon={ChevronLeft} label={t('actions.back')} onPress={navigateBack} />
      )}
      {variant === 'form' && (
        <IconButton icon={X} label={t('actions.close')} onPress={navigateBack} />
      )}
      <Column fill justify="center" style={styles.titles}>
        {eyebrow !== undefined && (
          <Text variant="eyebrow" color="secondaryText" numberOfLines={1}>
            {eyebrow}
          </Text>
        )}
        <Text role="heading" variant={titleVariants[variant]} numberOfLines={2}>
          {title}
        </Text>
      </Column>
      {Boolean(actions) && <Row>{actions}</Row>}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.page, paddingTop: spacing.lg, paddingBottom: spacing.sm },
  // Has room for an eyebrow that arrives with the data, so that the body does not move.
  titles: { minHeight: typography.eyebrow.lineHeight + typography.title.lineHeight },
});
