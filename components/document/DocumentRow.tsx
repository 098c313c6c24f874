import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Document } from '@/core/api/generated';
import { useFormatters } from '@/core/i18n/useFormatters';
import { useRelativeDate } from '@/core/i18n/useRelativeDate';

import { FileRow } from '../file/FileRow';
import { IconButton } from '../ui/IconButton';

interface DocumentRowProps {
  document: Document;
  onShowActions: (document: Document) => void;
}

export function DocumentRow({ document, onShowActions }: DocumentRowProps): ReactNode {
  const { t } = useTranslation();
  const { getLocalDate } = useFormatters();
  const formatRelativeDate = useRelativeDate();
  return (
    <FileRow
      file={document}
      path={document.path}
      note={formatRelativeDate(getLocalDate(document.uploadedAt))}
      action={
        <IconButton
          variant="plain"
          icon={EllipsisVertical}
          label={t('document.showActions', { name: document.name })}
          onPress={() => onShowActions(document)}
        />
      }
    />
  );
}
