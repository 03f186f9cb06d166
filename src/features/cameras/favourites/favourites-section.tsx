import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { hasLastRequestFailed } from '@/api/freshness';
import { SectionHeader } from '@/components/section-header';

import { CameraCarousel, CameraCarouselSkeleton } from '../tiles/camera-carousel';
import { useCameras, useFavouriteCameras } from '../use-cameras';
import { FavouritesHint } from './favourites-hint';

interface FavouritesSectionProps {
  title: string;
  /** Adds a button to the hint that is shown when there are no favourites. */
  onBrowse?: () => void;
}

export function FavouritesSection({ title, onBrowse }: FavouritesSectionProps) {
  const { t } = useTranslation();
  const { query, cameras } = useCameras();
  const favourites = useFavouriteCameras(cameras);
  // The camera list beside this section shows the error and its retry button.
  if (!query.data && hasLastRequestFailed(query)) return null;

  if (favourites.length === 0) {
    return (
      <>
        <SectionHeader title={title} />
        {query.data ? <FavouritesHint onBrowse={onBrowse} /> : <CameraCarouselSkeleton />}
      </>
    );
  }
  return (
    <>
      <SectionHeader
        title={title}
        action={{
          label: t('cameras.favourites.edit'),
          onPress: () => router.navigate('/favourite-cameras'),
        }}
      />
      <CameraCarousel accessibilityLabel={title} cameras={favourites} />
    </>
  );
}
