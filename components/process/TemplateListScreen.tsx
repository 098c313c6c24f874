import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ListProcessTemplatesResponse, ProcessTemplate } from '@/core/api/generated';
import { searchTemplates } from '@/domains/process/library';

import { ListRow } from '../ui/ListRow';
import { ListScreen } from '../ui/ListScreen';
import { NoMatches } from '../ui/NoMatches';
import type { QueryResult } from '../ui/QueryState';
import type { ScreenHeaderProps } from '../ui/ScreenHeader';
import { SearchField, useSearch } from '../ui/SearchField';
import { GROUP_APPEARANCES } from './processAppearance';

interface TemplateListScreenProps extends ScreenHeaderProps {
  query: QueryResult<ListProcessTemplatesResponse>;
  searchLabel: string;
  summary?: ReactNode;
  empty: ReactNode;
  getSubtitle: (template: ProcessTemplate) => string;
  onSelect: (template: ProcessTemplate) => void;
}

/** Templates in their groups, with search. */
export function TemplateListScreen({
  query,
  searchLabel,
  summary,
  empty,
  getSubtitle,
  onSelect,
  ...header
}: TemplateListScreenProps): ReactNode {
  const { t } = useTranslation();
  const search = useSearch();
  const templates = query.data?.items ?? [];
  const hasTemplates = templates.length > 0;
  return (
    <ListScreen
      {...header}
      query={query}
      skeleton={['input', 'rows']}
      items={searchTemplates(templates, search.term)}
      controls={hasTemplates && <SearchField label={searchLabel} search={search} />}
      summary={hasTemplates && search.term === undefined && summary}
      empty={hasTemplates ? <NoMatches onClear={() => search.setText('')} /> : empty}
      getGroup={({ archived, group }) =>
        archived
          ? { title: t('process.admin.archived') }
          : { title: t(`process.groups.${group}`), color: GROUP_APPEARANCES[group].tone }
      }
      renderItem={(template) => {
        const { icon, tone } = GROUP_APPEARANCES[template.group];
        return (
          <ListRow
            icon={icon}
            tone={template.archived ? 'neutral' : tone}
            title={template.name}
            subtitle={getSubtitle(template)}
            onPress={() => onSelect(template)}
          />
        );
      }}
    />
  );
}
