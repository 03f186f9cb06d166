import { useTranslation } from 'react-i18next';

import { Card } from '@/components/card';
import { MessageState } from '@/components/message-state';

/** A card at the top of the screen, where the keyboard does not cover it. */
export function NoSearchResults({ onReset }: { onReset: () => void }) {
  const { t } = useTranslation();
  return (
    <Card>
      <MessageState
        icon="search"
        title={t('cameras.search.emptyTitle')}
        message={t('cameras.search.emptyMessage')}
        action={{ label: t('cameras.search.reset'), onPress: onReset }}
      />
    </Card>
  );
}
