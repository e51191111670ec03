import IconFile from '@tabler/icons-react-native/IconFile';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { radius, space, TOUCH } from '@/constants/tokens';
import { themedStyles } from '@/lib/theme';

import { IconTile, type Glyph } from '../ui/icon';
import { ProgressBar } from '../ui/progress-bar';
import { Row, Stack } from '../ui/stack';
import { Text } from '../ui/text';

export const THUMBNAIL = { width: TOUCH, height: TOUCH, borderRadius: radius.control };

interface Props {
  name: string;
  detail?: string;
  icon?: Glyph;
  /** Takes the place of the icon. */
  thumbnail?: ReactNode;
  /** How much is uploaded, while that is going on. */
  share?: number;
  /** Its buttons. */
  children?: ReactNode;
}

export function FileRow({ name, detail, icon = IconFile, thumbnail, share, children }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row gap="snug" style={styles.row}>
      {thumbnail || <IconTile icon={icon} size={TOUCH} accent="info" />}
      <Stack gap="xxs" grow>
        <Text kind="label" numberOfLines={2}>
          {name}
        </Text>
        {!!detail && (
          <Text kind="caption" ink="muted">
            {detail}
          </Text>
        )}
        {share !== undefined && <ProgressBar share={share} label={t('files.uploading', { name })} />}
      </Stack>
      {children}
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    flexGrow: 1,
    padding: space.sm,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.input,
  },
}));
