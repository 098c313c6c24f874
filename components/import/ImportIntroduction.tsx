import Columns3 from 'lucide-react-native/icons/columns-3';
import Download from 'lucide-react-native/icons/download';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import ListPlus from 'lucide-react-native/icons/list-plus';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Upload from 'lucide-react-native/icons/upload';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { XLSX_MIME_TYPE } from '@/domains/file/fileTypes';
import { useOpenFile } from '@/domains/file/useOpenFile';
import type { ImportKind } from '@/domains/import/queries';

import { Button } from '../ui/Button';
import { Card, RowCard } from '../ui/Card';
import { Column, Row } from '../ui/Flex';
import { ListRow } from '../ui/ListRow';
import { SectionHeader } from '../ui/SectionHeader';
import { StatusChip } from '../ui/StatusChip';
import { Text } from '../ui/Text';
import { useToast } from '../ui/Toast';

const TOPICS = [
  { name: 'required', icon: Columns3, tone: 'lecturers' },
  { name: 'optional', icon: ListPlus, tone: 'processes' },
  { name: 'effect', icon: ShieldCheck, tone: 'hr' },
] as const;

interface ImportIntroductionProps {
  kind: ImportKind;
  onChooseFile: () => void;
}

export function ImportIntroduction({ kind, onChooseFile }: ImportIntroductionProps): ReactNode {
  const { t } = useTranslation();
  const toast = useToast();
  const { mutate: shareFile, isPending: isDownloading } = useOpenFile('shareFile');
  const template = {
    path: `/imports/${kind}/template`,
    name: `${t(`spreadsheetImport.${kind}.templateName`)}.xlsx`,
    mimeType: XLSX_MIME_TYPE,
  };
  return (
    <>
      <Card variant="hero">
        <Row>
          <StatusChip tone="onFill" icon={FileSpreadsheet} label={t('spreadsheetImport.formats')} />
        </Row>
        <Column gap="xs">
          <Text role="heading" variant="title" color="onFill">
            {t(`spreadsheetImport.${kind}.headline`)}
          </Text>
          <Text color="onFillSecondary">{t('spreadsheetImport.previewHint')}</Text>
        </Column>
        <Column gap="sm">
          <Button variant="onFill" icon={Upload} label={t('file.choose')} onPress={onChooseFile} />
          <Button
            variant="onFillSecondary"
            size="small"
            icon={Download}
            label={t('spreadsheetImport.downloadTemplate')}
            isBusy={isDownloading}
            onPress={() => shareFile(template, { onError: toast.showError })}
          />
        </Column>
      </Card>
      <SectionHeader title={t('spreadsheetImport.topics.title')} />
      <RowCard>
        {TOPICS.map(({ name, icon, tone }) => (
          <ListRow
            key={name}
            icon={icon}
            tone={tone}
            title={t(`spreadsheetImport.topics.${name}`)}
            subtitle={t(`spreadsheetImport.${kind}.${name}`)}
          />
        ))}
      </RowCard>
      <Text variant="detail" color="secondaryText" align="center">
        {t(`spreadsheetImport.${kind}.limits`)}
      </Text>
    </>
  );
}
