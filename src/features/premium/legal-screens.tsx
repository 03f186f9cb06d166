import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, CardBody } from '@/components/card';
import { Icon, type IconName } from '@/components/icon';
import { StackScreen } from '@/components/stack-screen';
import { Text } from '@/components/text';
import { spacing } from '@/theme';

const TERMS_SECTIONS = [
  { key: 'service', icon: 'information-circle' },
  { key: 'subscription', icon: 'card' },
  { key: 'cancellation', icon: 'close-circle' },
  { key: 'expiry', icon: 'hourglass' },
  { key: 'accuracy', icon: 'alert-circle' },
  { key: 'driving', icon: 'car' },
] as const;

const PRIVACY_SECTIONS = [
  { key: 'account', icon: 'person' },
  { key: 'location', icon: 'location' },
  { key: 'alerts', icon: 'notifications' },
  { key: 'cameras', icon: 'videocam' },
  { key: 'payment', icon: 'card' },
  { key: 'deletion', icon: 'trash' },
] as const;

export function TermsScreen() {
  const { t } = useTranslation();
  const sections = TERMS_SECTIONS.map(({ key, icon }) => ({
    icon,
    ...t(`premium.terms.sections.${key}`, { returnObjects: true }),
  }));
  return <LegalScreen title={t('premium.terms.title')} sections={sections} />;
}

export function PrivacyScreen() {
  const { t } = useTranslation();
  const sections = PRIVACY_SECTIONS.map(({ key, icon }) => ({
    icon,
    ...t(`premium.privacy.sections.${key}`, { returnObjects: true }),
  }));
  return <LegalScreen title={t('premium.privacy.title')} sections={sections} />;
}

interface LegalScreenProps {
  title: string;
  sections: { icon: IconName; heading: string; body: string }[];
}

function LegalScreen({ title, sections }: LegalScreenProps) {
  return (
    <StackScreen title={title}>
      <Card>
        {sections.map(({ icon, heading, body }) => (
          <CardBody key={heading} style={styles.section}>
            <View style={styles.headingLine}>
              <Icon name={icon} size={18} />
              <Text role="heading" variant="label" style={styles.heading}>
                {heading}
              </Text>
            </View>
            <Text color="textSecondary">{body}</Text>
          </CardBody>
        ))}
      </Card>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  headingLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  heading: { flex: 1 },
});
