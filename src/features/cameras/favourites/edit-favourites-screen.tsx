import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/card';
import { QueryContent } from '@/components/query-content';
import { SkeletonRows } from '@/components/skeleton';
import { StackScreen } from '@/components/stack-screen';
import { Text } from '@/components/text';

import { useCameras, useFavouriteCameras } from '../use-cameras';
import { FavouritesHint } from './favourites-hint';
import { SortableFavourites } from './sortable-favourites';

export function EditFavouritesScreen() {
  const { t } = useTranslation();
  const { query, cameras } = useCameras();
  const favourites = useFavouriteCameras(cameras);
  const skeleton = (
    <Card>
      <SkeletonRows rowCount={3} />
    </Card>
  );
  return (
    <StackScreen title={t('cameras.favourites.editTitle')}>
      <QueryContent query={query} skeleton={skeleton}>
        {() =>
          favourites.length === 0 ? (
            <FavouritesHint onBrowse={() => router.dismissTo('/cameras')} />
          ) : (
            <>
              <Text variant="caption" color="textSecondary">
                {t('cameras.favourites.editHint')}
              </Text>
              <SortableFavourites favourites={favourites} />
            </>
          )
        }
      </QueryContent>
    </StackScreen>
  );
}
