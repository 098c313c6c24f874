import FolderOpen from 'lucide-react-native/icons/folder-open';
import Upload from 'lucide-react-native/icons/upload';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Document } from '@/core/api/generated';
import { listPageItems } from '@/core/api/paging';
import { joinMetadata } from '@/core/i18n/format';
import { useFormatters } from '@/core/i18n/useFormatters';
import type { LocalFile } from '@/core/services';
import { useDocumentCourses, useDocumentsQuery } from '@/domains/document/queries';

import { EmptyState } from '../ui/EmptyState';
import { IconButton } from '../ui/IconButton';
import { type ListGroup, ListScreen } from '../ui/ListScreen';
import { NoMatches } from '../ui/NoMatches';
import { SearchField, useSearch } from '../ui/SearchField';
import { CourseChart, getCourseTone } from './CourseChart';
import { DocumentActionSheet } from './DocumentActionSheet';
import { DocumentFormSheet } from './DocumentFormSheet';
import { DocumentRow } from './DocumentRow';
import { UploadStatus } from './UploadStatus';
import { useUploadFlow } from './useUploadFlow';

export function DocumentsScreen({ shouldOpenPicker }: { shouldOpenPicker: boolean }): ReactNode {
  const { t } = useTranslation();
  const { formatFileSize } = useFormatters();
  const search = useSearch();
  const upload = useUploadFlow();
  const [pickedFile, setPickedFile] = useState<LocalFile | null>(null);
  const [selectedDocument, setSelectedDocument] = useState<Document | null>(null);
  const [selectedCourse, setSelectedCourse] = useState<string | null>();

  const { courses, refetchCourses } = useDocumentCourses();
  const nonEmptyCourses = courses.filter(({ documentCount }) => documentCount > 0);
  const totalCount = courses.reduce((total, { documentCount }) => total + documentCount, 0);
  const totalBytes = courses.reduce((total, { sizeBytes }) => total + sizeBytes, 0);
  // The filter ends when the course's last document is moved or deleted.
  const courseFilter = nonEmptyCourses.find(({ course }) => course === selectedCourse);
  const query = useDocumentsQuery({
    course: courseFilter && (courseFilter.course ?? ''),
    search: search.term,
  });
  const documents = listPageItems(query.data);
  const hasControls = totalCount > 0 || documents.length > 0 || search.text !== '';

  function openPicker(): void {
    void upload.pickAllowedFile().then(setPickedFile);
  }

  const openRequestedPicker = useEffectEvent(openPicker);
  useEffect(() => {
    if (shouldOpenPicker) openRequestedPicker();
  }, [shouldOpenPicker]);

  function clearFilters(): void {
    search.setText('');
    setSelectedCourse(undefined);
  }

  function getGroup({ course }: Document): ListGroup {
    const count = courses.find((summary) => summary.course === course)?.documentCount;
    return {
      title: course ?? t('document.general'),
      color: getCourseTone(course),
      caption: count && !search.term ? t('document.fileCount', { count }) : undefined,
    };
  }

  return (
    <ListScreen
      title={t('document.title')}
      eyebrow={
        totalCount > 0
          ? joinMetadata(t('document.fileCount', { count: totalCount }), formatFileSize(totalBytes))
          : undefined
      }
      actions={
        hasControls && (
          <IconButton
            icon={Upload}
            label={t('document.uploadTitle')}
            isDisabled={upload.progress !== null}
            onPress={openPicker}
          />
        )
      }
      query={{ ...query, refetch: () => Promise.all([query.refetch(), refetchCourses()]) }}
      skeleton={hasControls ? ['rows'] : ['input', 'chart', 'rows']}
      items={documents}
      getGroup={getGroup}
      renderItem={(document) => (
        <DocumentRow key={document.id} document={document} onShowActions={setSelectedDocument} />
      )}
      controls={
        hasControls && (
          <>
            <SearchField label={t('document.search')} search={search} />
            {nonEmptyCourses.length > 1 && (courseFilter || !search.term) && (
              <CourseChart
                courses={nonEmptyCourses}
                selectedCourse={courseFilter?.course}
                onSelect={setSelectedCourse}
              />
            )}
          </>
        )
      }
      empty={
        search.term ? (
          <NoMatches onClear={clearFilters} />
        ) : (
          <EmptyState
            icon={FolderOpen}
            tone="lecturers"
            title={t('document.emptyTitle')}
            message={t('document.emptyMessage')}
            action={{
              icon: Upload,
              label: t('document.uploadTitle'),
              isDisabled: upload.progress !== null,
              onPress: openPicker,
            }}
          />
        )
      }
      footer={(upload.progress ?? upload.failure) && <UploadStatus upload={upload} />}
    >
      {pickedFile && (
        <DocumentFormSheet
          title={t('document.uploadTitle')}
          submitLabel={t('document.upload')}
          initialMetadata={{ name: pickedFile.name, course: courseFilter?.course ?? null }}
          onSubmit={({ name, course }) => {
            // A filter could hide the new document.
            clearFilters();
            upload.uploadDocument({ ...pickedFile, name }, course);
          }}
          onClose={() => setPickedFile(null)}
        />
      )}
      {selectedDocument && (
        <DocumentActionSheet
          document={selectedDocument}
          onClose={() => setSelectedDocument(null)}
        />
      )}
    </ListScreen>
  );
}
