import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/banner';
import { buildRouteLines } from '@/features/routes/route-lines';
import { useRoutes } from '@/features/routes/use-routes';
import { computeBounds, type Position } from '@/lib/geometry';
import { useNow } from '@/lib/use-now';
import { useServices } from '@/services';
import { corners, createThemedStyles, spacing } from '@/theme';

import { INCIDENT_APPEARANCES } from './incident-display';

const FOCUS_RADIUS_M = 500;
const LINE_STYLE = { width: 3, offsetM: 15 };
const MAP_PADDING = { top: 0, right: 0, bottom: 0, left: 0 };

/** Shows where the report will be placed, and that it does not reach the emergency services. */
export function ReportPreview({ position }: { position: Position }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { MapView } = useServices();
  const { routes } = useRoutes();
  const now = useNow();
  const focus = useMemo(() => computeBounds([position], FOCUS_RADIUS_M), [position]);
  return (
    <View style={styles.preview}>
      <View style={styles.map}>
        <MapView
          isStatic
          accessibilityLabel={t('incidents.report.map')}
          focus={focus}
          padding={MAP_PADDING}
          lines={routes.flatMap((route) => buildRouteLines(route, now, LINE_STYLE))}
          markers={[
            {
              id: 'report',
              position,
              appearance: { kind: 'pin', ...INCIDENT_APPEARANCES.accident },
              accessibilityLabel: t('common.location.own'),
            },
          ]}
        />
      </View>
      <Banner
        icon="call"
        color="caution"
        title={t('incidents.report.emergencyTitle')}
        message={t('incidents.report.emergencyMessage')}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  preview: { gap: spacing.sm, marginBottom: spacing.sm },
  map: {
    ...corners.card,
    height: 132,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.separator,
  },
}));
