import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { StackScreen } from '@/components/stack-screen';

import { AnswerCard, AnswerCardSkeleton } from './answer-card';
import { buildRouteAnswer, buildTrafficAnswer } from './answers';
import { QuestionBubble } from './question-bubble';
import { RoadPicker } from './road-picker';
import { useTrafficSnapshot } from './use-traffic-snapshot';

/** A new `invocationId` remounts the answer, which loads the traffic and speaks again. */
type AnswerParams = { invocationId?: string; name?: string | string[] };

export function TrafficAnswerScreen() {
  const { invocationId } = useLocalSearchParams<AnswerParams>();
  return <TrafficAnswer key={invocationId} />;
}

export function RouteAnswerScreen() {
  const { invocationId, name = '' } = useLocalSearchParams<AnswerParams>();
  return <RouteAnswer key={invocationId} spokenName={String(name).trim()} />;
}

function TrafficAnswer() {
  const { t } = useTranslation();
  const snapshot = useTrafficSnapshot();
  return (
    <StackScreen title={t('voice.trafficTitle')}>
      <QuestionBubble text={t('voice.commands.traffic.phrase')} />
      {snapshot ? (
        <AnswerCard answer={buildTrafficAnswer(snapshot, t)} answeredAt={snapshot.takenAt} />
      ) : (
        <AnswerCardSkeleton />
      )}
    </StackScreen>
  );
}

function RouteAnswer({ spokenName }: { spokenName: string }) {
  const { t } = useTranslation();
  const snapshot = useTrafficSnapshot();
  return (
    <StackScreen title={t('voice.routeTitle')}>
      <QuestionBubble text={spokenName || t('voice.commands.route.phrase')} />
      {snapshot ? (
        <>
          <AnswerCard
            answer={buildRouteAnswer(spokenName, snapshot, t)}
            answeredAt={snapshot.takenAt}
          />
          <RoadPicker routes={snapshot.routes} />
        </>
      ) : (
        <AnswerCardSkeleton />
      )}
    </StackScreen>
  );
}
