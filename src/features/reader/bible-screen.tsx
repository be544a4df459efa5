import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect } from 'react';
import type { ReactNode } from 'react';

import { NotFoundScreen } from '@/components/not-found-screen';
import { Screen } from '@/components/screen';

import { Reader } from './reader';
import { createReaderTarget, readerLinkSchema } from './reader-target';

const emptyLink = { book: undefined, chapter: undefined, verse: undefined, verseEnd: undefined };

export function BibleScreen(): ReactNode {
  // `router.setParams` throws in the first effect of a launch, and this one does not.
  const navigation = useNavigation<{ setParams: (parameters: typeof emptyLink) => void }>();
  const parameters = useLocalSearchParams();
  const hasLink = Object.keys(emptyLink).some((name) => parameters[name] !== undefined);
  const { data: link, success: isValidLink } = readerLinkSchema.safeParse(parameters);

  // The tab outlives a link. Removing an applied link lets the same link apply again later.
  useEffect(() => {
    if (isValidLink) navigation.setParams(emptyLink);
  }, [navigation, isValidLink]);

  if (hasLink && !isValidLink) return <NotFoundScreen />;
  return (
    <Screen>
      <Reader target={link ? createReaderTarget(link) : null} isPushed={false} />
    </Screen>
  );
}
