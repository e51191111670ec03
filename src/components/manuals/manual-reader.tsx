import IconHistory from '@tabler/icons-react-native/IconHistory';
import IconList from '@tabler/icons-react-native/IconList';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import type { Manual } from '@domain/manuals/manual';
import { splitSections } from '@domain/markdown/sections';
import { termsOf } from '@domain/search/terms';

import { space } from '@/constants/tokens';
import { useCan } from '@/hooks/auth/use-me';
import { useScrollTarget } from '@/hooks/manuals/use-scroll-target';
import { useAppNavigation } from '@/hooks/ui/use-app-navigation';
import { useGradually } from '@/hooks/ui/use-gradually';
import { useLayout } from '@/hooks/ui/use-layout';
import { themedStyles } from '@/lib/theme';

import { MarkdownView } from '../markdown/markdown-view';
import { marking } from '../search/marked';
import { Page } from '../templates/page';
import { Screen } from '../templates/screen';
import { Button, IconButton } from '../ui/button';
import { Card } from '../ui/card';
import { Sheet } from '../ui/sheet';
import { Row } from '../ui/stack';
import { Text } from '../ui/text';
import { Contents } from './contents';
import { ManualActions } from './manual-actions';
import { ManualLead } from './manual-lead';
import { ReleaseSheet } from './release-sheet';
import { WhatChanged } from './what-changed';

const PARTS_AT_ONCE = 12;

interface Props {
  manual: Manual;
  /** The anchor of the section to open at. */
  section?: string;
  /** Search terms to highlight, with spaces between them. */
  find?: string;
}

/** One version of a manual. It is one page rather than a recycling list, so that it is read out, selected and found in order. */
export function ManualReader({ manual, section, find }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { wide } = useLayout();
  const editor = useCan('editor');
  const [choosing, setChoosing] = useState(false);
  // The draft as it was read: if its owner saves again meanwhile, the release is refused.
  const [releasing, setReleasing] = useState<Manual>();
  const sections = useMemo(() => splitSections(manual.body), [manual.body]);
  const terms = useMemo(() => (find ? new Set(find.split(' ')) : undefined), [find]);
  const renderText = useMemo(() => terms && marking(terms), [terms]);
  const { anchor, opening, goTo, content, target, pageProps } = useScrollTarget(section);

  const parts = sections.flatMap((one) => one.parts.map((body) => ({ anchor: one.anchor, body })));
  // A long section opens at the part that has the words searched for.
  const matching = parts.findIndex(
    (part) =>
      opening && terms && part.anchor === anchor && termsOf(part.body).some((term) => terms.has(term)),
  );
  const targetIndex = matching < 0 ? parts.findIndex((part) => part.anchor === anchor) : matching;
  const drawn = Math.max(useGradually(parts.length, PARTS_AT_ONCE), targetIndex + PARTS_AT_ONCE);

  function choose(chosen: string) {
    setChoosing(false);
    goTo(chosen);
  }
  const headings = sections.filter(({ level, title }) => title && level <= 3);
  const contents = headings.length > 1 && <Contents headings={headings} onChoose={choose} />;
  const inSheet = contents &&
    !wide && { icon: IconList, label: t('manuals.contents'), onPress: () => setChoosing(true) };
  const editing = editor && <ManualActions manual={manual} onRelease={() => setReleasing(manual)} />;
  const history = () => navigation.navigate('ManualHistory', { manualId: manual.manualId }, { pop: true });

  return (
    <Screen
      title={manual.title}
      actions={
        <>
          {wide && editing && <Row style={styles.editing}>{editing}</Row>}
          {inSheet && <IconButton {...inSheet} />}
          {editor && <IconButton icon={IconHistory} label={t('manuals.history.title')} onPress={history} />}
        </>
      }
      footer={!wide && editing}
    >
      <Row grow gap="none" align="stretch">
        <Page {...pageProps} style={styles.page}>
          <View ref={content} collapsable={false} style={styles.cards}>
            <ManualLead manual={manual}>{inSheet && <Button kind="secondary" {...inSheet} />}</ManualLead>
            <WhatChanged manual={manual} />
            {parts.length > 0 && (
              <Card style={styles.text}>
                {parts.slice(0, drawn).map(({ body }, index) => (
                  <View key={index} ref={index === targetIndex ? target : null} collapsable={false}>
                    <MarkdownView body={body} renderText={renderText} />
                  </View>
                ))}
              </Card>
            )}
          </View>
        </Page>
        {contents && wide && (
          <ScrollView style={styles.side}>
            <Text kind="overline" ink="muted" level={2} style={styles.sideTitle}>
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
      {releasing && <ReleaseSheet draft={releasing} onClose={() => setReleasing(undefined)} />}
    </Screen>
  );
}

const useStyles = themedStyles((colors) => ({
  editing: { marginHorizontal: space.sm },
  page: { flex: 1 },
  cards: { gap: space.md },
  text: { gap: space.snug },
  side: {
    flexGrow: 0,
    width: 260,
    borderLeftWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  sideTitle: { padding: space.md, paddingBottom: space.xs },
}));
