import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has the screen reader speak `text` when it changes. It stands in for a live region, which iOS lacks. */
export function useAnnounceChanges(text: string): void {
  const previousTextRef = useRef(text);
  useEffect(() => {
    if (text !== '' && text !== previousTextRef.current) AccessibilityInfo.announceForAccessibility(text);
    previousTextRef.current = text;
  }, [text]);
}
