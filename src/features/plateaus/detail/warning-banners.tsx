import { useTranslation } from 'react-i18next';

import type { Freshness } from '@/api/freshness';
import { Banner } from '@/components/banner';

import { NoWeatherBanner } from '../no-weather-banner';
import type { Plateau } from '../plateau-rules';
import { WARNING_DISPLAY } from '../warning-display';

/** Only a live reading supports the statement that there is no warning. */
export function WarningBanners({ plateau, freshness }: { plateau: Plateau; freshness: Freshness }) {
  const { t } = useTranslation();
  const disclaimer = t('plateaus.disclaimer');
  if (freshness.status === 'no-data') return <NoWeatherBanner />;
  if (freshness.status === 'live' && plateau.warnings.length === 0) {
    return (
      <Banner
        icon="information-circle"
        color="textSecondary"
        title={t('plateaus.noWarning')}
        message={disclaimer}
      />
    );
  }
  return plateau.warnings.map((warning, index) => (
    <Banner
      key={warning}
      title={t(`plateaus.warning.${warning}`)}
      message={index === 0 ? disclaimer : undefined}
      {...WARNING_DISPLAY[warning]}
    />
  ));
}
