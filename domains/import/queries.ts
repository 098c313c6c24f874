import {
  keepPreviousData,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import type * as api from '@/core/api/generated';
import { uploadFile } from '@/core/api/transfer';
import { useRuntime } from '@/core/runtime';
import type { LocalFile } from '@/core/services';

import { XLSX_MIME_TYPE } from '../file/fileTypes';

export interface ImportReports {
  staff: api.StaffImportReport;
  timetable: api.TimetableImportReport;
}

export type ImportKind = keyof ImportReports;
export type ImportReport = ImportReports[ImportKind];

/** The semester, the campus point of new units, and the answers to a preview's questions. */
export type ImportParameters = Partial<
  Record<api.ImportQuestion['name'] | 'semesterId' | 'campusLat' | 'campusLng', string>
>;

interface ImportRequest<Kind> {
  kind: Kind;
  file: LocalFile;
  parameters: ImportParameters;
}

/** File providers disagree on the type of a CSV file. */
const SPREADSHEET_MIME_TYPES = [
  XLSX_MIME_TYPE,
  'text/csv',
  'text/comma-separated-values',
  'text/tab-separated-values',
  'text/plain',
  'application/csv',
  'application/vnd.ms-excel',
];

function buildImportPath({ kind, parameters }: ImportRequest<ImportKind>, dryRun: boolean): string {
  const query = new URLSearchParams({ ...parameters, dryRun: String(dryRun) });
  return `/imports/${kind}?${query.toString()}`;
}

/** Resolves with null when the user cancels. */
export function usePickSpreadsheet(): UseMutationResult<LocalFile | null, Error, void> {
  const { files } = useRuntime().services;
  return useMutation({
    meta: { invalidatesQueries: false },
    mutationFn: () => files.pickFile(SPREADSHEET_MIME_TYPES),
  });
}

/** As a query, the preview runs again after any edit, such as adding the periods that it lacked. */
export function useImportPreviewQuery<Kind extends ImportKind>(
  request: ImportRequest<Kind>,
  onProgress: (fraction: number) => void,
): UseQueryResult<ImportReports[Kind]> {
  const runtime = useRuntime();
  const path = buildImportPath(request, true);
  return useQuery({
    queryKey: ['importPreview', path, request.file.uri],
    queryFn: ({ signal }) =>
      uploadFile<ImportReports[Kind]>(runtime, request.file, { path, signal, onProgress }),
    placeholderData: keepPreviousData,
    refetchOnWindowFocus: false,
    gcTime: 0,
    meta: { isPersisted: false },
  });
}

export function useConfirmImport<Kind extends ImportKind>(
  request: ImportRequest<Kind>,
): UseMutationResult<ImportReports[Kind], Error, void> {
  const runtime = useRuntime();
  const path = buildImportPath(request, false);
  return useMutation({
    mutationFn: () => uploadFile<ImportReports[Kind]>(runtime, request.file, { path }),
  });
}
