import { zodResolver } from '@hookform/resolvers/zod';
import Building from 'lucide-react-native/icons/building';
import MapPin from 'lucide-react-native/icons/map-pin';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { newUnitsFormSchema } from '@/domains/import/forms';
import { type CampusPoint, formatCampusPoint } from '@/domains/unit/campusPoint';
import { getCategoryTone } from '@/tokens';

import { Button } from '../ui/Button';
import { FormSheet } from '../ui/form/FormSheet';
import { ListRow } from '../ui/ListRow';
import { CampusPointField } from '../unit/CampusPointField';
import type { ChangeListProps } from './PreviewScreen';
import { PromptCard } from './QuestionCard';
import { ReportSection } from './ReportSection';

interface CampusPointSheetProps {
  initialText: string;
  onSelect: (point: CampusPoint) => void;
  onClose: () => void;
}

function CampusPointSheet({ initialText, onSelect, onClose }: CampusPointSheetProps): ReactNode {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(newUnitsFormSchema),
    defaultValues: { campusPoint: initialText },
  });
  return (
    <FormSheet
      form={form}
      title={t('spreadsheetImport.sections.newUnits')}
      submitLabel={t('spreadsheetImport.newUnits.usePoint')}
      onSubmit={({ campusPoint }) => Promise.resolve(onSelect(campusPoint))}
      onClose={onClose}
    >
      <CampusPointField
        control={form.control}
        name="campusPoint"
        label={t('unit.fields.campusPoint')}
      />
    </FormSheet>
  );
}

export function NewUnits({ report, answers, onAnswer }: ChangeListProps<'staff'>): ReactNode {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const hasPoint = answers.campusLat !== undefined;
  const pointText = hasPoint
    ? formatCampusPoint({ lat: Number(answers.campusLat), lng: Number(answers.campusLng) })
    : '';
  return (
    <>
      <PromptCard
        icon={MapPin}
        isAnswered={hasPoint}
        title={t('spreadsheetImport.newUnits.question')}
        detail={pointText || t('spreadsheetImport.newUnits.hint')}
      >
        <Button
          variant={hasPoint ? 'secondary' : 'contrast'}
          size="small"
          label={t(`spreadsheetImport.newUnits.${hasPoint ? 'changePoint' : 'setPoint'}`)}
          onPress={() => setIsSheetOpen(true)}
        />
      </PromptCard>
      <ReportSection
        title={t('spreadsheetImport.sections.newUnits')}
        items={report.newUnits}
        renderItem={({ name, staffCount }) => (
          <ListRow
            icon={Building}
            tone={getCategoryTone(name)}
            title={name}
            subtitle={t('spreadsheetImport.newUnits.staffCount', { count: staffCount })}
          />
        )}
      />
      {isSheetOpen && (
        <CampusPointSheet
          initialText={pointText}
          onSelect={({ lat, lng }) => onAnswer({ campusLat: String(lat), campusLng: String(lng) })}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
