import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/banner';

/** Without it, missing weather would look like an absence of warnings. */
export function NoWeatherBanner() {
  const { t } = useTranslation();
  return (
    <Banner
      icon="cloud-offline"
      color="caution"
      title={t('plateaus.noData.title')}
      message={t('plateaus.noData.message')}
    />
  );
}
