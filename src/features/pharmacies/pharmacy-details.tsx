import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/badge';
import { CardBody } from '@/components/card';
import { Icon, type IconName } from '@/components/icon';
import { Text } from '@/components/text';
import { formatDistance } from '@/i18n/format';
import { joinDetails } from '@/lib/text';
import { formatClockTime } from '@/lib/time';
import { spacing, useFontScale } from '@/theme';

import { PharmacyActions } from './pharmacy-actions';
import { hasEarlyDutyEnd, type RankedPharmacy } from './pharmacy-rules';

/** Scaled with the font, so that the distance wraps before a word of the name breaks. */
const TITLE_BASIS = 160;

interface PharmacyDetailsProps {
  pharmacy: RankedPharmacy;
  isNearest: boolean;
  /** Puts the landmark, or else the address, on the district's line. */
  isCompact?: boolean;
}

/** A no-break space keeps the door number on the line of its "No:". */
function formatAddress(address: string): string {
  return address.replace(/\b(No:) /gi, '$1\u00a0');
}

/** The body of a pharmacy's card. */
export function PharmacyDetails({ pharmacy, isNearest, isCompact }: PharmacyDetailsProps) {
  const { t } = useTranslation();
  const fontScale = useFontScale();
  const { name, district, address, landmark, distanceM, hasDutyEnded } = pharmacy;
  const subtitle = joinDetails(district, isCompact && (landmark ?? address));
  const distance = distanceM === null ? null : formatDistance(distanceM, t);
  const dutyEndKey = hasDutyEnded ? 'pharmacies.duty.ended' : 'pharmacies.duty.endsEarly';
  const dutyEnd = hasEarlyDutyEnd(pharmacy)
    ? t(dutyEndKey, { time: formatClockTime(pharmacy.dutyEndsAt) })
    : null;
  const phoneNote = pharmacy.phone === null ? t('pharmacies.call.noNumber') : null;
  const positionNote = pharmacy.lat === null ? t('pharmacies.directions.noPosition') : null;
  const spokenTexts = [
    name,
    dutyEnd,
    district,
    distance,
    address,
    landmark,
    phoneNote,
    positionNote,
  ];

  return (
    <CardBody style={styles.body}>
      <View
        accessible
        accessibilityLabel={spokenTexts.filter(Boolean).join(', ')}
        style={styles.details}
      >
        <View style={styles.header}>
          <View style={[styles.title, { flexBasis: TITLE_BASIS * fontScale }]}>
            <Text variant="section" color={hasDutyEnded ? 'textSecondary' : 'text'}>
              {name}
            </Text>
            <Text variant="caption" color="textSecondary">
              {subtitle}
            </Text>
          </View>
          {distance !== null && (
            <Badge
              icon="navigate"
              label={distance}
              color={hasDutyEnded ? 'textSecondary' : 'accent'}
            />
          )}
        </View>
        {!isCompact && address !== '' && (
          <Text style={styles.address}>{formatAddress(address)}</Text>
        )}
        {!isCompact && <Note icon="flag" text={landmark} />}
        <Note icon="call" text={phoneNote} />
        <Note icon="location" text={positionNote} />
        {dutyEnd !== null && (
          <View style={styles.dutyEnd}>
            <Badge icon="time" label={dutyEnd} color={hasDutyEnded ? 'danger' : 'caution'} />
          </View>
        )}
      </View>
      <PharmacyActions pharmacy={pharmacy} isNearest={isNearest} />
    </CardBody>
  );
}

function Note({ icon, text }: { icon: IconName; text: string | null }) {
  if (text === null) return null;
  return (
    <View style={styles.note}>
      <Icon name={icon} size={13} color="textSecondary" />
      <Text variant="caption" color="textSecondary" style={styles.noteText}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  body: { gap: 10, paddingVertical: 14 },
  details: { gap: spacing.xxs },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  title: { flexGrow: 1, flexShrink: 1 },
  address: { marginTop: spacing.xs },
  note: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  noteText: { flex: 1 },
  dutyEnd: { alignItems: 'flex-start', marginTop: spacing.xs },
});
