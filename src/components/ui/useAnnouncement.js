import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

const PAUSE_MS = 700;

/**
 * Speaks a text once it has stopped changing. On phones, Text ignores aria-live.
 * @param {string | null} text
 */
export function useAnnouncement(text) {
  useEffect(() => {
    if (!text) return;
    const timer = setTimeout(() => AccessibilityInfo.announceForAccessibility(text), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text]);
}
