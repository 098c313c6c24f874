import FolderOpen from 'lucide-react-native/icons/folder-open';
import Upload from 'lucide-react-native/icons/upload';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Document } from '@/core/api/generated';
import { listPageItems } from '@/core/api/paging';
import { useDocumentsQuery } from '@/domains/document/queries';
import { getCategoryTone } from '@/tokens';

import { RowCard } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { NextPageIndicator } from '../ui/NextPageIndicator';
import { QueryState } from '../ui/QueryState';
import { SectionHeader } from '../ui/SectionHeader';
import { DocumentActionSheet } from './DocumentActionSheet';
import { DocumentRow } from './DocumentRow';
import { UploadStatus } from './UploadStatus';
import { useUploadFlow } from './useUploadFlow';

/** A section with the signed-in user's documents for `course`, and an upload into it. */
export function CourseDocuments({ course }: { course: string }): ReactNode {
  const { t } = useTranslation();
  const query = useDocumentsQuery({ course });
  const upload = useUploadFlow();
  const [selectedDocument, setSelectedDocument] = useState<Document | null>(null);
  const documents = listPageItems(query.data);

  async function uploadPickedFile(): Promise<void> {
    const file = await upload.pickAllowedFile();
    if (file) upload.uploadDocument(file, course);
  }

  const uploadAction = {
    icon: Upload,
    label: t('document.upload'),
    onPress: () => void uploadPickedFile(),
  };
  return (
    <>
      <SectionHeader
        title={t('document.title')}
        action={upload.progress ? undefined : uploadAction}
      />
      <UploadStatus upload={upload} />
      <QueryState query={query}>
        {() => (
          <RowCard>
            {documents.length === 0 && (
              <ListRow
                icon={FolderOpen}
                tone={getCategoryTone(course)}
                title={t('document.emptyTitle')}
                subtitle={t('document.emptyCourseMessage')}
              />
            )}
            {documents.map((document) => (
              <DocumentRow
                key={document.id}
                document={document}
                onShowActions={setSelectedDocument}
              />
            ))}
          </RowCard>
        )}
      </QueryState>
      <NextPageIndicator query={query} />
      {selectedDocument && (
        <DocumentActionSheet
          document={selectedDocument}
          onClose={() => setSelectedDocument(null)}
        />
      )}
    </>
  );
}
