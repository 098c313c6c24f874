import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Decision, ProcessInstance } from '@/core/api/generated';
import { useDecideStep } from '@/domains/process/queries';

import { DecisionButtons } from '../approval/DecisionButtons';
import type { ButtonProps } from '../ui/Button';
import { useToast } from '../ui/Toast';

interface StepDecisionButtonsProps {
  process: ProcessInstance;
  size: ButtonProps['size'];
}

export function StepDecisionButtons({ process, size }: StepDecisionButtonsProps): ReactNode {
  const { t } = useTranslation();
  const toast = useToast();
  const { id, currentStep } = process;
  const { mutateAsync: decideStep } = useDecideStep(id, currentStep);

  async function sendDecision(body: Decision): Promise<void> {
    await decideStep(body);
    toast.showSuccess(t(`process.detail.${body.decision}`));
  }

  // The key keeps an open rejection sheet from applying to another step or a recycled card.
  return <DecisionButtons key={`${id}:${currentStep}`} size={size} onDecide={sendDecision} />;
}
