import { useLinkTo } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Platform, Text, type GestureResponderEvent } from 'react-native';

import { linkTarget } from '@domain/markdown/links';

import { Problem } from '@/lib/errors';
import { showError } from '@/lib/feedback';

/** A link within a paragraph. One that may not be followed is only its label. */
export function MarkdownLink({ href, children }: { href: string; children: ReactNode }) {
  const { t } = useTranslation();
  const linkTo = useLinkTo();
  const target = linkTarget(href);
  if (!target) return children;

  async function follow(event?: GestureResponderEvent) {
    event?.preventDefault();
    try {
      if (target === 'inside') linkTo(href);
      else await Linking.openURL(href);
    } catch {
      showError(new Problem(t('markdown.linkFailed')));
    }
  }

  return (
    // With `href` the browser gets a real anchor, which the keyboard can press and the mouse can copy.
    <Text role="link" {...(Platform.OS === 'web' && { href })} onPress={(event) => void follow(event)}>
      {children}
    </Text>
  );
}
