import type { NavigationHelpers, ParamListBase } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CountBubble } from '@/components/ui/badge';
import { Icon } from '@/components/ui/icon';
import { Logo } from '@/components/ui/logo';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { radius, space } from '@/constants/tokens';
import { useMe } from '@/hooks/auth/use-me';
import { MAIN_NAVIGATION } from '@/hooks/ui/use-focus';
import { useLayout } from '@/hooks/ui/use-layout';
import { themedStyles } from '@/lib/theme';

import { allowed, type TabEntry } from './area';
import { tabs } from './destinations';
import { RailShortcuts } from './rail-shortcuts';

interface Props {
  /** A tab's name, or a management screen's address. */
  current: string | undefined;
  /** The tabs' own for the bar, and the stack's for the rail. */
  navigation: Pick<NavigationHelpers<ParamListBase>, 'navigate'>;
}

interface LinkProps extends Pick<Props, 'navigation'> {
  tab: TabEntry;
  selected: boolean;
  inRail?: boolean;
}

/** The platforms' own tab bars hardly grow with the text size either. */
const BAR_SCALE = 1.2;
const RAIL_WIDTH = 220;

const noBadge = () => 0;

const TabLink = memo(function TabLink({ tab, selected, inRail, navigation }: LinkProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { name, title, icon, useBadge = noBadge } = tab;
  const badge = useBadge();
  const open = () =>
    inRail
      ? navigation.navigate('Tabs', { screen: name, merge: true })
      : navigation.navigate(name, undefined, { merge: true });
  const ink = selected ? 'brand' : inRail ? 'text' : 'muted';
  return (
    <Touchable
      role="tab"
      aria-selected={selected}
      aria-label={badge ? t('common.tabWithBadge', { name: t(title), badge }) : t(title)}
      onPress={open}
      style={inRail ? [styles.railLink, selected && styles.selected] : styles.barLink}
    >
      <Icon icon={icon} size={24} ink={ink} />
      <Text
        kind={selected ? 'strong' : 'label'}
        ink={ink}
        numberOfLines={1}
        grow={inRail}
        maxFontSizeMultiplier={inRail ? undefined : BAR_SCALE}
        style={!inRail && styles.barLabel}
      >
        {t(title)}
      </Text>
      <CountBubble count={badge} onIcon={!inRail} style={!inRail && styles.barBadge} />
    </Touchable>
  );
});

function TabLinks({ current, ...props }: Props & { inRail?: boolean }) {
  return allowed(tabs, useMe().roles).map((tab) => (
    <TabLink key={tab.name} tab={tab} selected={tab.name === current} {...props} />
  ));
}

export function TabBar(props: Props) {
  const styles = useStyles();
  const { bottom, left, right } = useSafeAreaInsets();
  return (
    <View
      role="tablist"
      id={MAIN_NAVIGATION}
      style={[styles.bar, { paddingBottom: bottom, paddingLeft: left, paddingRight: right }]}
    >
      <TabLinks {...props} />
    </View>
  );
}

export function SideRail(props: Props) {
  const styles = useStyles();
  const { top, left } = useSafeAreaInsets();
  const width = RAIL_WIDTH * useLayout().scale + left;
  return (
    <View
      role="navigation"
      id={MAIN_NAVIGATION}
      style={[styles.rail, { width, paddingTop: top, paddingLeft: left }]}
    >
      <View style={styles.logo}>
        <Logo />
      </View>
      <ScrollView>
        <View role="tablist" style={styles.railLinks}>
          <TabLinks {...props} inRail />
        </View>
        <RailShortcuts current={props.current} />
      </ScrollView>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: { flexDirection: 'row', borderTopWidth: 1, borderColor: colors.border, backgroundColor: colors.card },
  barLink: { flexGrow: 1, alignItems: 'center', gap: space.xxs, paddingTop: space.sm, paddingBottom: 6 },
  barLabel: { fontSize: 11, lineHeight: 16 },
  barBadge: { position: 'absolute', top: 3, left: '54%' },
  rail: { borderRightWidth: 1, borderColor: colors.border, backgroundColor: colors.card },
  logo: { minHeight: 57, justifyContent: 'center', paddingHorizontal: space.md },
  railLinks: { padding: space.sm, gap: space.xs },
  railLink: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.snug,
    paddingHorizontal: space.snug,
    borderRadius: radius.control,
  },
  selected: { backgroundColor: colors.brandWash },
}));
