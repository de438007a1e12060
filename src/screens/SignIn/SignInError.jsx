import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Banner } from '../../components/Banner';
import { useFormatters } from '../../hooks/useFormatters';

export function SignInError({ error }) {
  const text = useFormatters().formatError(error);

  // VoiceOver has no live regions.
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(text);
  }, [text]);

  return <Banner isInline tone="error" icon="alert-circle" text={text} />;
}
