import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import type { StoredFile } from '@/core/api/generated';
import { joinMetadata } from '@/core/i18n/format';
import { useFormatters } from '@/core/i18n/useFormatters';
import { getFileCategory } from '@/domains/file/fileTypes';
import { useOpenFile } from '@/domains/file/useOpenFile';
import { sizes, spacing } from '@/tokens';

import { Column } from '../ui/Flex';
import { ListRow } from '../ui/ListRow';
import { useToast } from '../ui/Toast';
import { FILE_APPEARANCES } from './fileAppearance';
import { ImageViewer } from './ImageViewer';

interface FileRowProps {
  file: Omit<StoredFile, 'id'>;
  /** The API path of the content. Without it, the row does not open. */
  path?: string;
  /** Follows the type and size in the subtitle. */
  note?: string;
  /** An icon button beside the row. */
  action?: ReactNode;
}

/** Opens an image in the app, and any other file in the phone's viewer. */
export function FileRow({ file, path, note, action }: FileRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatFileSize } = useFormatters();
  const toast = useToast();
  const { mutate: openExternally, isPending } = useOpenFile();
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const category = getFileCategory(file.mimeType);

  function openContent(contentPath: string): void {
    if (category === 'image') setIsViewerOpen(true);
    else if (!isPending)
      openExternally({ ...file, path: contentPath }, { onError: toast.showError });
  }

  return (
    <View style={styles.row}>
      <Column fill>
        <ListRow
          {...FILE_APPEARANCES[category]}
          leading={
            isPending ? (
              <ActivityIndicator aria-label={t('states.loading')} style={styles.spinner} />
            ) : undefined
          }
          title={file.name}
          subtitle={joinMetadata(
            t(`file.categories.${category}`),
            formatFileSize(file.sizeBytes),
            note,
          )}
          trailing={action ? false : undefined}
          onPress={path === undefined ? undefined : () => openContent(path)}
        />
      </Column>
      {Boolean(action) && <View style={styles.action}>{action}</View>}
      {isViewerOpen && path !== undefined && (
        <ImageViewer file={file} path={path} onClose={() => setIsViewerOpen(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  action: { marginLeft: -spacing.lg },
  spinner: { width: sizes.iconTile },
});
