import { TabBarLayoutContext } from '@react-navigation/bottom-tabs';
import { useScrollToTop } from '@react-navigation/native';
import { useContext, type ReactNode } from 'react';

interface TabScrollResetProps {
  scrollRef: Parameters<typeof useScrollToTop>[0];
}

/** A separate component, because `useScrollToTop` throws outside a navigator. */
function TabPressListener({ scrollRef }: TabScrollResetProps): null {
  useScrollToTop(scrollRef);
  return null;
}

/** Inside a tab, scrolls `scrollRef` to the top when the user presses that tab again. */
export function TabScrollReset({ scrollRef }: TabScrollResetProps): ReactNode {
  const isInsideTab = useContext(TabBarLayoutContext) !== undefined;
  return isInsideTab && <TabPressListener scrollRef={scrollRef} />;
}
