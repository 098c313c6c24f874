import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Share2 from 'lucide-react-native/icons/share-2';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/core/runtime';

import { Button } from '../ui/Button';
import { Column } from '../ui/Flex';
import { Notice } from '../ui/Notice';
import { useToast } from '../ui/Toast';
import { FeedHeroCard } from './FeedHeroCard';

export function NewLinkCard({ url }: { url: string }): ReactNode {
  const { t } = useTranslation();
  const { links } = useServices();
  const toast = useToast();
  const [isCalendarAppMissing, setIsCalendarAppMissing] = useState(false);

  function subscribeToFeed(): void {
    // With `https`, a calendar would import the events once instead of subscribing.
    links.openUrl(url.replace(/^https?:/, 'webcal:')).catch(() => setIsCalendarAppMissing(true));
  }

  return (
    <>
      <FeedHeroCard title={t('calendarFeed.ready.title')} message={t('calendarFeed.ready.message')}>
        <Column gap="sm">
          <Button
            variant="onFill"
            icon={CalendarPlus}
            label={t('calendarFeed.ready.subscribe')}
            onPress={subscribeToFeed}
          />
          <Button
            variant="onFillSecondary"
            icon={Share2}
            label={t('calendarFeed.ready.share')}
            onPress={() => void links.shareUrl(url).catch(toast.showError)}
          />
        </Column>
      </FeedHeroCard>
      {isCalendarAppMissing && (
        <Notice
          tone="warning"
          title={t('calendarFeed.ready.noAppTitle')}
          message={t('calendarFeed.ready.noAppMessage')}
        />
      )}
    </>
  );
}
