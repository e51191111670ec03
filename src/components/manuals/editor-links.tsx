import IconFileImport from '@tabler/icons-react-native/IconFileImport';
import IconFilePencil from '@tabler/icons-react-native/IconFilePencil';
import IconFolders from '@tabler/icons-react-native/IconFolders';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { draftsSource } from '@/api-client/manuals';
import { space } from '@/constants/tokens';
import { useTotal } from '@/hooks/data/use-asked';
import { useAppNavigation } from '@/hooks/ui/use-app-navigation';

import { Divider } from '../ui/card';
import { Icon } from '../ui/icon';
import { Row } from '../ui/stack';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';

/** What an editor has above the released manuals. */
export function EditorLinks() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const drafts = useTotal(draftsSource(1));
  const links = [
    {
      to: 'ManualDrafts',
      icon: IconFilePencil,
      label: t('manuals.drafts.title') + (drafts ? ` (${drafts})` : ''),
    },
    { to: 'ManualCategories', icon: IconFolders, label: t('manuals.categories.title') },
    { to: 'ManualImport', icon: IconFileImport, label: t('manuals.import') },
  ] as const;
  return (
    <>
      <Row wrap gap="none">
        {links.map(({ to, icon, label }) => (
          <Touchable key={to} style={styles.link} onPress={() => navigation.navigate(to)}>
            <Icon icon={icon} ink="brand" />
            <Text kind="strong" ink="brand">
              {label}
            </Text>
          </Touchable>
        ))}
      </Row>
      <Divider />
    </>
  );
}

const styles = StyleSheet.create({
  link: { flexGrow: 1, alignItems: 'center', gap: space.xxs, padding: space.sm },
});
