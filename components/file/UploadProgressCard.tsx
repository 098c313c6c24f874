import Upload from 'lucide-react-native/icons/upload';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { UploadProgress } from '@/domains/file/useUpload';

import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Flex';
import { IconButton } from '../ui/IconButton';
import { IconTile } from '../ui/IconTile';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';

interface UploadProgressCardProps {
  progress: UploadProgress;
  onCancel: () => void;
}

export function UploadProgressCard({
  progress: { fileName, fraction },
  onCancel,
}: UploadProgressCardProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      <Row gap="md">
        <IconTile icon={Upload} tone="primary" />
        <Column fill>
          <Text variant="rowTitle" numberOfLines={1}>
            {fileName}
          </Text>
          <Text variant="detail" color="secondaryText">
            {t('file.uploading', { percent: Math.round(fraction * 100) })}
          </Text>
        </Column>
        <IconButton variant="plain" icon={X} label={t('file.cancelUpload')} onPress={onCancel} />
      </Row>
      <ProgressBar fraction={fraction} />
    </Card>
  );
}
