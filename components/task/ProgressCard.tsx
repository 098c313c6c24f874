import Slider from '@react-native-community/slider';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type AccessibilityActionEvent, StyleSheet, View } from 'react-native';

import type { TaskDetail, TaskStatus } from '@/core/api/generated';
import { useColors } from '@/core/theme';
import type { ProgressChange } from '@/domains/task/useOptimisticTask';
import { sizes, spacing } from '@/tokens';

import { Card } from '../ui/Card';
import { ChoiceChips } from '../ui/ChoiceChips';
import { Row } from '../ui/Flex';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';
import { ReopenButton } from './ReopenButton';
import { STATUS_APPEARANCES } from './taskAppearance';

const PROGRESS_STEP = 5;
const ACCESSIBILITY_STEP = 10;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const SELECTABLE_STATUSES: TaskStatus[] = ['todo', 'in_progress', 'done'];

interface ProgressCardProps {
  task: TaskDetail;
  onChange: (change: ProgressChange) => void;
}

export function ProgressCard({ task, onChange }: ProgressCardProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const [draggedProgress, setDraggedProgress] = useState<number | null>(null);
  const { allowedActions } = task;

  /** Runs once per drag, so one drag is one notification. */
  function saveProgress(progress: number): void {
    setDraggedProgress(null);
    if (progress !== task.progress) onChange({ progress });
  }

  function stepProgress({ nativeEvent }: AccessibilityActionEvent): void {
    const delta = nativeEvent.actionName === 'increment' ? ACCESSIBILITY_STEP : -ACCESSIBILITY_STEP;
    saveProgress(Math.min(100, Math.max(0, task.progress + delta)));
  }

  return (
    <Card>
      <Row justify="space-between">
        <Text variant="section">{t('task.fields.progress')}</Text>
        <Text variant="title">{`${draggedProgress ?? task.progress}%`}</Text>
      </Row>
      {allowedActions.includes('change_progress') ? (
        // A screen reader's adjustment is not a drag, so the wrapper saves it.
        <View
          accessible
          role="slider"
          aria-label={t('task.fields.progress')}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={task.progress}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={stepProgress}
          style={styles.sliderFrame}
        >
          <Slider
            aria-hidden
            tapToSeek
            maximumValue={100}
            step={PROGRESS_STEP}
            value={task.progress}
            minimumTrackTintColor={colors.tones.primary.fill}
            maximumTrackTintColor={colors.switchTrack}
            thumbTintColor={colors.tones.primary.fill}
            style={styles.slider}
            onValueChange={setDraggedProgress}
            onSlidingComplete={saveProgress}
          />
        </View>
      ) : (
        <ProgressBar fraction={task.progress / 100} tone={STATUS_APPEARANCES[task.status].tone} />
      )}
      {allowedActions.includes('change_status') && task.status !== 'cancelled' && (
        <ChoiceChips
          fill
          label={t('task.fields.status')}
          choices={SELECTABLE_STATUSES.map((value) => ({
            value,
            label: t(`task.statuses.${value}`),
          }))}
          value={task.status}
          onChange={(status) => onChange({ status })}
        />
      )}
      {allowedActions.includes('reopen') && <ReopenButton task={task} />}
      {allowedActions.length === 0 && (
        <Text variant="detail" color="secondaryText">
          {t('task.detail.readOnly')}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  sliderFrame: { marginVertical: -spacing.xs },
  slider: { height: sizes.touchTarget },
});
