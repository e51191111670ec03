import { FlashList, type FlashListRef } from '@shopify/flash-list';
import IconHistory from '@tabler/icons-react-native/IconHistory';
import IconList from '@tabler/icons-react-native/IconList';
import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, ScrollView, View } from 'react-native';

import type { Manual } from '@domain/manuals/manual';
import { splitSections } from '@domain/markdown/sections';

import { radius, space } from '@/constants/tokens';
import { useCan } from '@/hooks/auth/use-me';
import { useAppNavigation } from '@/hooks/ui/use-app-navigation';
import { useLayout } from '@/hooks/ui/use-layout';
import { themedStyles } from '@/lib/theme';

import { MarkdownView } from '../markdown/markdown-view';
import { marking } from '../search/marked';
import { column } from '../templates/page';
import { Screen } from '../templates/screen';
import { Button, IconButton } from '../ui/button';
import { Sheet } from '../ui/sheet';
import { Row, Stack } from '../ui/stack';
import { Text } from '../ui/text';
import { Contents } from './contents';
import { ManualActions } from './manual-actions';
import { ManualLead } from './manual-lead';
import { WhatChanged } from './what-changed';

interface Props {
  manual: Manual;
  /** The anchor of the section to open at. */
  section?: string;
  /** Search terms to highlight, with spaces between them. */
  find?: string;
}

/** One version of a manual. Its text is a list of parts, so a long one opens at any section as fast as a short one. */
export function ManualReader({ manual, section, find }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { wide } = useLayout();
  const editor = useCan('editor');
  const [choosing, setChoosing] = useState(false);
  const sections = useMemo(() => splitSections(manual.body), [manual.body]);
  const parts = useMemo(
    () => sections.flatMap(({ anchor, parts: own }) => own.map((body) => ({ anchor, body }))),
    [sections],
  );
  const renderText = useMemo(() => (find ? marking(new Set(find.split(' '))) : undefined), [find]);
  const list = useRef<FlashListRef<(typeof parts)[number]>>(null);

  function goTo(anchor: string | undefined) {
    const index = parts.findIndex((part) => part.anchor === anchor);
    setChoosing(false);
    if (index >= 0) void list.current?.scrollToIndex({ index, animated: false });
  }

  const headings = sections.filter(({ level, title }) => title && level <= 3);
  const contents = headings.length > 1 && <Contents headings={headings} onChoose={goTo} />;
  const inSheet = contents &&
    !wide && { icon: IconList, label: t('manuals.contents'), onPress: () => setChoosing(true) };
  const history = () => navigation.navigate('ManualHistory', { manualId: manual.manualId }, { pop: true });

  return (
    <Screen
      title={manual.title}
      actions={
        <>
          {inSheet && <IconButton {...inSheet} />}
          {editor && <IconButton icon={IconHistory} label={t('manuals.history.title')} onPress={history} />}
        </>
      }
      footer={editor && <ManualActions manual={manual} />}
    >
      <Row grow gap="none" align="stretch">
        <Stack grow>
          <FlashList
            ref={list}
            data={parts}
            extraData={renderText}
            onLoad={() => goTo(section)}
            // A page of plain text must scroll by keyboard too.
            tabIndex={Platform.OS === 'web' ? 0 : undefined}
            ListHeaderComponent={
              <Stack style={[styles.head, column('reading')]}>
                <ManualLead manual={manual}>{inSheet && <Button kind="secondary" {...inSheet} />}</ManualLead>
                <WhatChanged manual={manual} />
              </Stack>
            }
            renderItem={({ item, index }) => (
              <View style={[styles.gutter, column('reading')]}>
                <View
                  style={[
                    styles.paper,
                    index === 0 && styles.first,
                    index === parts.length - 1 && styles.last,
                  ]}
                >
                  <MarkdownView body={item.body} renderText={renderText} />
                </View>
              </View>
            )}
          />
        </Stack>
        {contents && wide && (
          <ScrollView style={styles.side}>
            <Text kind="overline" ink="muted" level={2} style={styles.head}>
              {t('manuals.contents')}
            </Text>
            {contents}
          </ScrollView>
        )}
      </Row>
      {choosing && (
        <Sheet flush title={t('manuals.contents')} onClose={() => setChoosing(false)}>
          <ScrollView>{contents}</ScrollView>
        </Sheet>
      )}
    </Screen>
  );
}

const useStyles = themedStyles((colors) => ({
  head: { padding: space.md },
  gutter: { paddingHorizontal: space.md },
  // The parts together look like one card.
  paper: {
    paddingHorizontal: space.md,
    paddingTop: space.snug,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: {
    marginBottom: space.md,
    paddingBottom: space.md,
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
  side: {
    flexGrow: 0,
    width: 260,
    borderLeftWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
}));
