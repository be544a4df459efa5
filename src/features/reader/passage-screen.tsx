import { Stack, useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect, useState } from 'react';
import type { ComponentProps, ReactNode } from 'react';

import { NotFoundScreen } from '@/components/not-found-screen';
import { MiniPlayer } from '@/components/player/mini-player';
import { QueryContent } from '@/components/query-content';
import { Screen } from '@/components/screen';
import { planPositionSchema } from '@/data/plans/plan';
import type { PlanPosition } from '@/data/plans/plan';
import { usePlanDay } from '@/data/plans/plan-hooks';
import { useReadingState, useUpdateReadingState } from '@/data/reading/reading-store';
import { PlanReadingBar } from '@/features/plans/plan-reading-bar';

import { Reader } from './reader';
import { createReaderLink, createReaderTarget, readerLinkSchema } from './reader-target';

// From iOS 26 a swipe anywhere on the screen goes back, which would replace the chapter swipe.
const screenOptions = { fullScreenGestureEnabled: false };

/** The saved position follows this screen while it is open, and reverts when it is closed. */
function useRevertPositionOnClose(): void {
  const navigation = useNavigation();
  const updateReadingState = useUpdateReadingState();
  const [previousPosition] = useState(() => useReadingState.getState().lastPosition);

  useEffect(
    () =>
      navigation.addListener('beforeRemove', () =>
        updateReadingState({ lastPosition: previousPosition })
      ),
    [navigation, updateReadingState, previousPosition]
  );
}

function PushedReader(props: Omit<ComponentProps<typeof Reader>, 'isPushed'>): ReactNode {
  return (
    <Screen>
      <Stack.Screen options={screenOptions} />
      <Reader {...props} isPushed />
      <MiniPlayer />
    </Screen>
  );
}

function PlanReader({ position }: { position: PlanPosition }): ReactNode {
  const dayQuery = usePlanDay(position);
  return (
    <QueryContent query={dayQuery}>
      {(day) => {
        const passage = day?.passages[position.passageIndex];
        if (!passage) return <NotFoundScreen />;
        const target = createReaderTarget(createReaderLink(passage, 'verse'));
        return (
          <PushedReader target={{ ...target, markedRange: null }} planPassage={passage}>
            <PlanReadingBar position={position} />
          </PushedReader>
        );
      }}
    </QueryContent>
  );
}

export function PassageScreen(): ReactNode {
  const parameters = useLocalSearchParams();
  const { data: planPosition } = planPositionSchema.safeParse(parameters);
  const { data: link } = readerLinkSchema.safeParse(parameters);

  useRevertPositionOnClose();

  if (planPosition) return <PlanReader position={planPosition} />;
  return link ? <PushedReader target={createReaderTarget(link)} /> : <NotFoundScreen />;
}
