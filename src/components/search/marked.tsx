import { Platform, Text, type Role } from 'react-native';

import { markTerms } from '@domain/search/excerpt';

import { themedStyles } from '@/lib/theme';

/** Browsers have a role for it, which React Native's types do not list. */
const role = Platform.OS === 'web' ? ('mark' as Role) : undefined;

/** Goes inside a `Text`: its words, with those that a search found highlighted. */
export function Marked({ text, terms }: { text: string; terms: ReadonlySet<string> }) {
  const styles = useStyles();
  return markTerms(text, terms).map((run, index) =>
    run.marked ? (
      <Text key={index} role={role} style={styles.mark}>
        {run.text}
      </Text>
    ) : (
      run.text
    ),
  );
}

/** The same for each run of text in a `MarkdownView`. */
export function marking(terms: ReadonlySet<string>) {
  return function renderText(text: string) {
    return <Marked text={text} terms={terms} />;
  };
}

const useStyles = themedStyles((colors) => ({
  mark: { fontWeight: '700', color: colors.warning, backgroundColor: colors.warningWash },
}));
