import ExternalLink from 'lucide-react-native/icons/external-link';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { describeError } from '@/core/api/errors';
import type { StoredFile } from '@/core/api/generated';
import { createThemedStyles } from '@/core/theme';
import { useOpenFile } from '@/domains/file/useOpenFile';
import { radii } from '@/tokens';

import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { RemoteImage } from '../ui/RemoteImage';
import { Sheet } from '../ui/Sheet';

interface ImageViewerProps {
  file: Pick<StoredFile, 'name' | 'mimeType'>;
  path: string;
  onClose: () => void;
}

export function ImageViewer({ file, path, onClose }: ImageViewerProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { mutate: openExternally, isPending, error } = useOpenFile();
  const [aspectRatio, setAspectRatio] = useState(1);
  const [hasLoadFailed, setHasLoadFailed] = useState(false);
  return (
    <Sheet title={file.name} onClose={onClose}>
      {hasLoadFailed ? (
        <Notice tone="warning" message={t('file.imageFailed')} />
      ) : (
        <RemoteImage
          path={path}
          accessibilityLabel={file.name}
          contentFit="contain"
          style={[styles.image, { aspectRatio }]}
          onLoad={({ source }) => setAspectRatio(source.width / source.height)}
          onError={() => setHasLoadFailed(true)}
        />
      )}
      {error && <Notice tone="danger" message={describeError(error)} />}
      <Button
        variant="outlined"
        icon={ExternalLink}
        label={t('file.openExternally')}
        isBusy={isPending}
        onPress={() => openExternally({ ...file, path })}
      />
    </Sheet>
  );
}

const useStyles = createThemedStyles((colors) => ({
  image: { width: '100%', borderRadius: radii.tile, backgroundColor: colors.inset },
}));
