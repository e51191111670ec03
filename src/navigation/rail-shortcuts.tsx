import { useLinkTo } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { radius, space } from '@/constants/tokens';
import { useMe } from '@/hooks/auth/use-me';
import { themedStyles } from '@/lib/theme';

import { allowed } from './area';
import { shortcuts } from './destinations';

/** The management screens, one click from anywhere. */
export function RailShortcuts({ current }: { current: string | undefined }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const linkTo = useLinkTo();
  const mine = allowed(shortcuts, useMe().roles);
  if (mine.length === 0) return null;
  return (
    <View style={styles.group}>
      <Text kind="overline" ink="muted" style={styles.heading}>
        {t('home.manage')}
      </Text>
      {mine.map(({ title, icon, path }) => (
        <Touchable
          key={path}
          role="link"
          aria-current={path === current && 'page'}
          onPress={() => linkTo(path)}
          style={[styles.link, path === current && styles.current]}
        >
          <Icon icon={icon} ink={path === current ? 'brand' : 'muted'} />
          <Text kind={path === current ? 'strong' : 'small'} ink={path === current ? 'brand' : 'text'} grow>
            {t(title)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  group: { padding: space.sm },
  heading: { paddingHorizontal: 14, paddingBottom: space.xs },
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingLeft: 14,
    borderRadius: radius.control,
  },
  current: { backgroundColor: colors.brandWash },
}));
