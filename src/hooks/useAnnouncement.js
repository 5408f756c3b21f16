import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

/** A browser announces the roles alert and status itself. VoiceOver and TalkBack need these hooks. */

const shownMessages = [];

/** Announces `message`, if any, when it appears or changes. */
export function useAnnouncement(message) {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}

/** Like useAnnouncement, but only once for a `message` that several screens of the stack show. */
export function useSharedAnnouncement(message) {
  useEffect(() => {
    if (!shownMessages.includes(message)) AccessibilityInfo.announceForAccessibility(message);
    shownMessages.push(message);
    return () => {
      shownMessages.splice(shownMessages.indexOf(message), 1);
    };
  }, [message]);
}

/** Announces `message` only when it changes. */
export function useChangeAnnouncement(message) {
  const previousMessageRef = useRef(message);
  useEffect(() => {
    if (message !== previousMessageRef.current) AccessibilityInfo.announceForAccessibility(message);
    previousMessageRef.current = message;
  }, [message]);
}
