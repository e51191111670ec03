import IconSearch from '@tabler/icons-react-native/IconSearch';
import { useTranslation } from 'react-i18next';

import { radius, space } from '@/constants/tokens';
import { useCan } from '@/hooks/auth/use-me';
import { useAppNavigation } from '@/hooks/ui/use-app-navigation';
import { themedStyles } from '@/lib/theme';

import { Icon } from '../ui/icon';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';

/** Home's way into the search. It looks like the box that it leads to. */
export function SearchLink() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const label = t(useCan('staff') ? 'search.everything' : 'search.onlyNews');
  return (
    <Touchable aria-label={label} style={useStyles().box} onPress={() => navigation.navigate('Search')}>
      <Icon icon={IconSearch} ink="muted" />
      <Text kind="small" ink="muted" grow>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.snug,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.edge,
    backgroundColor: colors.input,
  },
}));
