import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { SAVE_FAILED } from '@/constants/messages';
import { useAppSelector } from '@/store/hooks';

export function useNotices() {
  const { undoSteps, hasSaveFailed } = useAppSelector((state) => state.notices);
  const step = undoSteps.at(-1);
  // VoiceOver has no live regions.
  useEffect(() => {
    const message = hasSaveFailed ? SAVE_FAILED : step?.label;
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [step, hasSaveFailed]);
  return { step, hasSaveFailed };
}
