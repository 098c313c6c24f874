import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import type { DocumentCourse } from '@/core/api/generated';
import { joinMetadata } from '@/core/i18n/format';
import { createThemedStyles, useColors } from '@/core/theme';
import { getCategoryTone, radii, spacing, type Tone } from '@/tokens';

import { Card } from '../ui/Card';
import { Column } from '../ui/Flex';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const BAR_WIDTH = 74;
/** Fits a three-line name, so that a long one does not make its bar taller. */
const BAR_BASE_HEIGHT = 100;
const BAR_HEIGHT_RANGE = 36;

interface CourseChartProps {
  courses: DocumentCourse[];
  /** Undefined when the list shows every course. */
  selectedCourse: string | null | undefined;
  onSelect: (course: string | null | undefined) => void;
}

export function getCourseTone(course: string | null): Tone {
  return course === null ? 'neutral' : getCategoryTone(course);
}

/** One bar per course, taller with more documents. Pressing a bar toggles the course filter. */
export function CourseChart({ courses, selectedCourse, onSelect }: CourseChartProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { tones } = useColors();
  const maxCount = Math.max(...courses.map(({ documentCount }) => documentCount));

  function renderBar({ course, documentCount }: DocumentCourse): ReactNode {
    const tone = getCourseTone(course);
    const label = course ?? t('document.general');
    const isSelected = course === selectedCourse;
    const color = isSelected ? 'onContrast' : tone;
    const minHeight = BAR_BASE_HEIGHT + (BAR_HEIGHT_RANGE * documentCount) / maxCount;
    return (
      <Touchable
        key={course ?? ''}
        role="checkbox"
        aria-checked={isSelected}
        aria-label={joinMetadata(label, t('document.fileCount', { count: documentCount }))}
        onPress={() => onSelect(isSelected ? undefined : course)}
        style={[
          styles.bar,
          { minHeight, backgroundColor: tones[tone].tint },
          isSelected && styles.selected,
        ]}
      >
        <View style={[styles.accent, { backgroundColor: tones[tone].fill }]} />
        <Column style={styles.labels}>
          <Text
            variant="tabLabel"
            color={color}
            align="center"
            numberOfLines={3}
            maxFontSizeMultiplier={1}
          >
            {label}
          </Text>
          <Text variant="section" color={color} align="center">
            {documentCount}
          </Text>
        </Column>
      </Touchable>
    );
  }

  return (
    <Card>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.scroller}
        contentContainerStyle={styles.bars}
      >
        {courses.map(renderBar)}
      </ScrollView>
      <Text variant="caption" color="secondaryText">
        {t(selectedCourse === undefined ? 'document.filterHint' : 'document.clearFilterHint')}
      </Text>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // Scrolls to the card's edges, which shows more of the next bar.
  scroller: { marginHorizontal: -spacing.lg },
  bars: {
    paddingHorizontal: spacing.lg,
    flexGrow: 1,
    alignItems: 'flex-end',
    gap: spacing.xs + spacing.xxs,
  },
  bar: {
    flexGrow: 1,
    width: BAR_WIDTH,
    justifyContent: 'space-between',
    overflow: 'hidden',
    borderRadius: radii.iconTile,
  },
  selected: { backgroundColor: colors.contrast },
  accent: { height: spacing.md },
  labels: { paddingHorizontal: spacing.xs, paddingVertical: spacing.sm },
}));
