import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/chip';
import { QueryContent } from '@/components/query-content';
import { SegmentedControl } from '@/components/segmented-control';
import { Skeleton, SkeletonBlock } from '@/components/skeleton';
import { listRoads } from '@/features/routes/list-roads';
import { formatDirection } from '@/features/routes/route-text';
import { useRoutes } from '@/features/routes/use-routes';
import { spacing } from '@/theme';

interface RoutePickerProps {
  routeId: string | undefined;
  onChange: (routeId: string | undefined) => void;
}

/** Selects a road, then one of its directions. */
export function RoutePicker({ routeId, onChange }: RoutePickerProps) {
  const { query, routes } = useRoutes();
  const roads = listRoads(routes);
  const selectedRoad = roads.find((road) => road.routes.some(({ id }) => id === routeId));
  return (
    <>
      <QueryContent
        query={query}
        skeleton={
          <Skeleton>
            <SkeletonBlock height={176} />
          </Skeleton>
        }
      >
        {() => (
          <View role="radiogroup" style={styles.roads}>
            {roads.map((road) => (
              <Chip
                key={road.id}
                role="radio"
                label={road.name}
                isSelected={road === selectedRoad}
                onPress={() => onChange(road === selectedRoad ? routeId : road.routes[0]?.id)}
              />
            ))}
          </View>
        )}
      </QueryContent>
      {routeId !== undefined && selectedRoad && selectedRoad.routes.length > 1 && (
        <SegmentedControl
          options={selectedRoad.routes.map((route) => ({
            value: route.id,
            label: formatDirection(route),
          }))}
          value={routeId}
          onChange={onChange}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  roads: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
