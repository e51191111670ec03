import IconMoon from '@tabler/icons-react-native/IconMoon';
import IconSun from '@tabler/icons-react-native/IconSun';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { elevation, radius, space } from '@/constants/tokens';
import { usePreferences } from '@/lib/preferences';
import { themedStyles, useTheme } from '@/lib/theme';

import { column, Page } from '../templates/page';
import { Button, IconButton } from '../ui/button';
import { Card } from '../ui/card';
import { Logo } from '../ui/logo';
import { Row, Stack } from '../ui/stack';
import { Text } from '../ui/text';

/** The frame of the screens before sign-in. */
export function AuthCard({ title, lead, children }: { title: string; lead?: string; children: ReactNode }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const theme = useTheme().scheme === 'dark' ? 'light' : 'dark';
  const locale = usePreferences((preferences) => (preferences.locale === 'de' ? 'en' : 'de'));
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.ground}>
      <SafeAreaView style={styles.ground}>
        <Row justify="flex-end" gap="none" style={styles.corner}>
          <Button
            kind="quiet"
            label={t(`common.languages.${locale}`)}
            onPress={() => usePreferences.setState({ locale })}
          />
          <IconButton
            icon={theme === 'dark' ? IconMoon : IconSun}
            label={t(`auth.switchTo.${theme}`)}
            onPress={() => usePreferences.setState({ theme })}
          />
        </Row>
        <Page contentContainerStyle={styles.middle}>
          <Card style={[styles.card, column('dialog')]}>
            <Stack align="center">
              <Logo large />
              <Stack gap="xs">
                <Text kind="figure" level={1} center>
                  {title}
                </Text>
                {!!lead && (
                  <Text kind="small" ink="muted" center>
                    {lead}
                  </Text>
                )}
              </Stack>
            </Stack>
            {children}
          </Card>
        </Page>
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles((colors) => ({
  ground: { flex: 1, backgroundColor: colors.page },
  corner: { padding: space.sm },
  middle: { flexGrow: 1, justifyContent: 'center', paddingTop: 0, paddingBottom: space.xxl },
  card: { padding: space.lg, borderWidth: 0, borderRadius: radius.sheet, boxShadow: elevation.overlay },
}));
