import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { Column, Row } from './Flex';
import { IconButton } from './IconButton';
import { Sheet } from './Sheet';

interface FilterSheetProps extends PropsWithChildren {
  activeFilterCount: number;
  onClear: () => void;
}

/** A header button and the sheet that it opens. Each filter in `children` applies at once. */
export function FilterSheet({ activeFilterCount, onClear, children }: FilterSheetProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon={SlidersHorizontal}
        label={t('filters.title')}
        badgeCount={activeFilterCount}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('filters.title')} onClose={() => setIsOpen(false)}>
          <Column gap="page">
            {children}
            <Row>
              <Button
                fill
                variant="outlined"
                label={t('filters.clear')}
                isDisabled={activeFilterCount === 0}
                onPress={onClear}
              />
              <Button fill label={t('actions.done')} onPress={() => setIsOpen(false)} />
            </Row>
          </Column>
        </Sheet>
      )}
    </>
  );
}
