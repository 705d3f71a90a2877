import { useEffect, useRef } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent, ScrollView } from 'react-native';

const END_TOLERANCE = 40;

/**
 * Returns ScrollView props that keep the end of the content in view until the user scrolls up.
 * Following resumes at the end, and whenever `resumeKey` takes a new defined value.
 */
export function useAutoScroll(resumeKey: string | undefined) {
  const ref = useRef<ScrollView>(null);
  const isFollowingRef = useRef(true);
  const lastOffsetRef = useRef(0);

  useEffect(() => {
    if (resumeKey !== undefined) isFollowingRef.current = true;
  }, [resumeKey]);

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
    const endDistance = contentSize.height - layoutMeasurement.height - contentOffset.y;
    if (endDistance <= END_TOLERANCE) isFollowingRef.current = true;
    else if (contentOffset.y < lastOffsetRef.current) isFollowingRef.current = false;
    lastOffsetRef.current = contentOffset.y;
  }

  function handleResize() {
    if (isFollowingRef.current) ref.current?.scrollToEnd({ animated: false });
  }

  return {
    ref,
    scrollEventThrottle: 16,
    onScroll: handleScroll,
    onLayout: handleResize,
    onContentSizeChange: handleResize,
  };
}
