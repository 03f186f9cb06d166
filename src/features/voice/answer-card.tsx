import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { Card, CardBody } from '@/components/card';
import { ListRow } from '@/components/list-row';
import { Skeleton, SkeletonBlock } from '@/components/skeleton';
import { StatusPill } from '@/components/status-pill';
import { Text } from '@/components/text';
import { RouteRow } from '@/features/routes/route-row';
import { formatTimestamp } from '@/i18n/format';
import { useNow } from '@/lib/use-now';
import { corners, MIN_TOUCH_SIZE, spacing } from '@/theme';

import type { Answer } from './answers';
import { useSpeech } from './use-speech';

interface AnswerCardProps {
  answer: Answer;
  answeredAt: number;
  onAskAgain: () => void;
}

/** Speaks `answer` when it mounts, and shows its text and its routes. */
export function AnswerCard({ answer, answeredAt, onAskAgain }: AnswerCardProps) {
  const { t, i18n } = useTranslation();
  const now = useNow();
  const { status, stopSpeech } = useSpeech(answer.sentences.join(' '));
  return (
    <>
      <Card>
        <ListRow
          icon="volume-high"
          title={t('voice.answer.title')}
          accessory={
            answer.isStale ? (
              <StatusPill label={t('voice.answer.staleLabel')} dotColor="caution" />
            ) : (
              <Text variant="caption" color="textSecondary" isTabular>
                {formatTimestamp(answeredAt, now, i18n.language)}
              </Text>
            )
          }
        />
        <CardBody style={styles.body}>
          <View accessible style={styles.sentences}>
            {answer.sentences.map((sentence) => (
              <Text key={sentence}>{sentence}</Text>
            ))}
          </View>
          {status === 'speaking' ? (
            <Button
              variant="secondary"
              icon="stop"
              label={t('voice.actions.stop')}
              onPress={stopSpeech}
            />
          ) : (
            <Button icon="refresh" label={t('voice.actions.askAgain')} onPress={onAskAgain} />
          )}
        </CardBody>
      </Card>
      {status === 'failed' && (
        <Banner
          color="caution"
          icon="volume-mute"
          title={t('voice.speechFailed.title')}
          message={t('voice.speechFailed.message')}
        />
      )}
      {answer.routes.length > 0 && (
        <Card>
          {answer.routes.map((route) => (
            <RouteRow key={route.id} route={route} />
          ))}
        </Card>
      )}
    </>
  );
}

export function AnswerCardSkeleton() {
  const { t } = useTranslation();
  return (
    <Card>
      <ListRow icon="volume-high" title={t('voice.answer.loading')} />
      <CardBody>
        <Skeleton style={styles.body}>
          <SkeletonBlock width="60%" height={14} />
          <SkeletonBlock height={14} />
          <SkeletonBlock width="85%" height={14} />
          <SkeletonBlock height={MIN_TOUCH_SIZE} style={corners.button} />
        </Skeleton>
      </CardBody>
    </Card>
  );
}

const styles = StyleSheet.create({
  body: { gap: spacing.lg },
  sentences: { gap: spacing.sm },
});
