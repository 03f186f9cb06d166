import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { StackScreen } from '@/components/stack-screen';

import { AnswerCard, AnswerCardSkeleton } from './answer-card';
import { buildRouteAnswer, buildTrafficAnswer } from './answers';
import { QuestionBubble } from './question-bubble';
import { RoadPicker } from './road-picker';
import { useRouteSnapshot } from './use-route-snapshot';

export function TrafficAnswerScreen() {
  const { t } = useTranslation();
  const { snapshot, reloadSnapshot } = useRouteSnapshot();
  return (
    <StackScreen title={t('voice.trafficTitle')}>
      <QuestionBubble text={t('voice.commands.traffic.phrase')} />
      {snapshot ? (
        <AnswerCard
          answer={buildTrafficAnswer(snapshot, t)}
          answeredAt={snapshot.takenAt}
          onAskAgain={reloadSnapshot}
        />
      ) : (
        <AnswerCardSkeleton />
      )}
    </StackScreen>
  );
}

export function RouteAnswerScreen() {
  const { t } = useTranslation();
  const { name = '' } = useLocalSearchParams<{ name?: string | string[] }>();
  const [spokenName, setSpokenName] = useState(String(name).trim());
  const { snapshot, reloadSnapshot } = useRouteSnapshot();

  function selectRoad(roadName: string): void {
    setSpokenName(roadName);
    reloadSnapshot();
  }

  return (
    <StackScreen title={t('voice.routeTitle')}>
      <QuestionBubble text={spokenName || t('voice.commands.route.phrase')} />
      {snapshot ? (
        <>
          <AnswerCard
            answer={buildRouteAnswer(spokenName, snapshot, t)}
            answeredAt={snapshot.takenAt}
            onAskAgain={reloadSnapshot}
          />
          <RoadPicker routes={snapshot.routes} onSelect={selectRoad} />
        </>
      ) : (
        <AnswerCardSkeleton />
      )}
    </StackScreen>
  );
}
