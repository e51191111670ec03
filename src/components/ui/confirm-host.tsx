import { useEffect, useId } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { elevation, measure, radius, space } from '@/constants/tokens';
import { useConfirmation } from '@/stores/confirm';

import { Button } from './button';
import { Card } from './card';
import { Overlay } from './overlay';
import { Row } from './stack';
import { Text } from './text';

/** Shows the question that `confirm` asks. */
export function ConfirmHost() {
  const { t } = useTranslation();
  const id = useId();
  const question = useConfirmation((state) => (state.hosts.at(-1) === id ? state.question : null));

  useEffect(() => {
    useConfirmation.setState(({ hosts }) => ({ hosts: [...hosts, id] }));
    return () => useConfirmation.setState(({ hosts }) => ({ hosts: hosts.filter((host) => host !== id) }));
  }, [id]);

  if (!question) return null;
  const { title, message, action, destructive, answer } = question;
  return (
    <Overlay label={title} onClose={() => answer(false)} style={styles.centre}>
      <Card style={styles.dialog}>
        <Text kind="title" level={2}>
          {title}
        </Text>
        {!!message && (
          <ScrollView>
            <Text kind="small">{message}</Text>
          </ScrollView>
        )}
        <Row wrap>
          <Button grow kind="secondary" label={t('common.cancel')} onPress={() => answer(false)} />
          <Button
            grow
            kind={destructive ? 'destructive' : 'primary'}
            label={action}
            onPress={() => answer(true)}
          />
        </Row>
      </Card>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  centre: { alignItems: 'center', justifyContent: 'center', padding: space.lg },
  dialog: {
    width: '100%',
    maxWidth: measure.dialog,
    flexShrink: 1,
    padding: space.lg,
    borderRadius: radius.sheet,
    boxShadow: elevation.overlay,
  },
});
