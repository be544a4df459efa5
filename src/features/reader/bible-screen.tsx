import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect } from 'react';
import type { ReactNode } from 'react';

import { NotFoundScreen } from '@/components/not-found-screen';
import { Screen } from '@/components/screen';
import { usePositionVersion } from '@/data/reading/reading-store';

import { Reader } from './reader';
import { createReaderTarget, readerLinkSchema } from './reader-target';

const emptyLink = { book: undefined, chapter: undefined, verse: undefined, verseEnd: undefined };

export function BibleScreen(): ReactNode {
  // `router.setParams` throws in the first effect of a launch, and `navigation.setParams` does not.
  const navigation = useNavigation<{ setParams: (parameters: typeof emptyLink) => void }>();
  const parameters = useLocalSearchParams();
  const positionVersion = usePositionVersion();
  const hasLink = Object.keys(emptyLink).some((name) => parameters[name] !== undefined);
  const { data: link, success: isValidLink } = readerLinkSchema.safeParse(parameters);

  // The tab stays mounted, so the same link applies again only if its parameters were cleared.
  useEffect(() => {
    if (isValidLink) navigation.setParams(emptyLink);
  }, [navigation, isValidLink]);

  if (hasLink && !isValidLink) return <NotFoundScreen />;
  return (
    <Screen>
      <Reader
        key={positionVersion}
        target={link ? createReaderTarget(link) : null}
        isPushed={false}
      />
    </Screen>
  );
}
