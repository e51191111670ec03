import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View, type ScrollView } from 'react-native';

import { useAppNavigation } from '@/hooks/ui/use-app-navigation';
import { useKeyboardShown } from '@/hooks/ui/use-keyboard-shown';
import { useLeaveGuard } from '@/hooks/ui/use-leave-guard';
import { useSubmit } from '@/hooks/ui/use-submit';

import { Button, type ButtonProps } from '../ui/button';
import { Callout } from '../ui/callout';
import { Steps, type StepsProps } from '../ui/steps';
import { Page, type Measure } from './page';
import { Screen, type ScreenProps } from './screen';

interface Props extends Omit<ScreenProps, 'footer'> {
  /** Whether leaving would lose something. The buttons below may navigate without that question. */
  unsaved: boolean;
  /** Called when the person agrees to leave their changes behind. */
  onDiscard?: () => void;
  /** The green button. Its failure stays above the buttons, and the form keeps what was typed. */
  submit: ButtonProps;
  /** The buttons before it, in place of Cancel. */
  others?: ButtonProps[];
  steps?: StepsProps;
  width?: Measure;
  children: ReactNode;
}

/** Each step starts at the top, and so does a browser's keyboard. Returns the ref for the page. */
function useStepTop(step: number | undefined) {
  const page = useRef<ScrollView>(null);
  const shown = useRef(step);
  useEffect(() => {
    if (shown.current === step) return;
    shown.current = step;
    page.current?.scrollTo({ y: 0, animated: false });
    const element: HTMLElement | undefined =
      Platform.OS === 'web' ? page.current?.getScrollableNode() : undefined;
    if (!element?.matches(':focus-within')) element?.focus();
  }, [step]);
  return page;
}

export function FormScreen({ unsaved, onDiscard, submit, others, steps, width, children, ...screen }: Props) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const unguarded = useLeaveGuard(unsaved, onDiscard);
  const step = steps?.current;
  // A failure is shown until its step is left.
  const [submitted, setSubmitted] = useState<{ step?: number }>();
  if (submitted && submitted.step !== step) setSubmitted(undefined);
  const sending = useSubmit(() => {
    setSubmitted({ step });
    return unguarded(() => submit.onPress?.());
  });
  const typing = useKeyboardShown();

  const page = useStepTop(step);

  const footer = (
    <>
      {!!sending.failure && submitted && (
        <View style={{ width: '100%' }}>
          <Callout accent="danger" message={sending.failure} />
        </View>
      )}
      {/* With the keyboard up, a phone has room for one row of buttons. */}
      {!typing && !others && (
        <Button grow kind="secondary" label={t('common.cancel')} onPress={() => navigation.goBack()} />
      )}
      {!typing &&
        others?.map((other) => (
          <Button
            key={other.label}
            grow
            kind="secondary"
            disabled={sending.busy}
            {...other}
            onPress={() => unguarded(() => other.onPress?.())}
          />
        ))}
      <Button grow {...submit} busy={sending.busy} onPress={sending.submit} />
    </>
  );
  return (
    <Screen {...screen} footer={footer}>
      <Page ref={page} width={width}>
        {steps && <Steps {...steps} />}
        {children}
      </Page>
    </Screen>
  );
}
