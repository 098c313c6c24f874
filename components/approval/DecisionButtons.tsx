import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from '../ui/Button';
import { Row } from '../ui/Flex';
import { CommentSheet } from '../ui/form/CommentSheet';
import { useToast } from '../ui/Toast';

interface DecisionButtonsProps {
  /** `small` sits inside a card, and `large` in a screen's footer. */
  size: ButtonProps['size'];
  approveLabel?: string;
  /** Sends the decision and reports its success. A thrown error is shown to the user. */
  onDecide: (body: { decision: 'approved' | 'rejected'; comment?: string }) => Promise<unknown>;
}

/** Approves with one tap, or rejects with a required comment. */
export function DecisionButtons({ size, approveLabel, onDecide }: DecisionButtonsProps): ReactNode {
  const { t } = useTranslation();
  const toast = useToast();
  const [isApproving, setIsApproving] = useState(false);
  const [isRejecting, setIsRejecting] = useState(false);
  const isInCard = size === 'small';

  function sendApproval(): void {
    setIsApproving(true);
    onDecide({ decision: 'approved' })
      .catch(toast.showError)
      .finally(() => setIsApproving(false));
  }

  return (
    <Row>
      <Button
        fill
        size={size}
        variant={isInCard ? 'secondary' : 'outlined'}
        icon={X}
        label={t('decision.reject')}
        isDisabled={isApproving}
        onPress={() => setIsRejecting(true)}
      />
      <Button
        fill
        size={size}
        variant={isInCard ? 'contrast' : 'primary'}
        icon={Check}
        label={approveLabel ?? t('decision.approve')}
        isBusy={isApproving}
        onPress={sendApproval}
      />
      {isRejecting && (
        <CommentSheet
          title={t('decision.rejectTitle')}
          label={t('decision.comment')}
          submitLabel={t('decision.reject')}
          onSubmit={(comment) => onDecide({ decision: 'rejected', comment })}
          onClose={() => setIsRejecting(false)}
        />
      )}
    </Row>
  );
}
