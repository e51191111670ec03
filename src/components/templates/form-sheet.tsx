import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { confirmDiscard, useLeaveGuard } from '@/hooks/ui/use-leave-guard';
import { useSubmit } from '@/hooks/ui/use-submit';

import { Button } from '../ui/button';
import { Callout } from '../ui/callout';
import { Sheet } from '../ui/sheet';

interface Props {
  title: string;
  unsaved: boolean;
  submitLabel?: string;
  /** Closes the sheet itself once it has saved. */
  onSubmit: () => unknown;
  onClose: () => void;
  /** Gets `submit`, for the Enter key of the last field. */
  children: (submit: () => void) => ReactNode;
}

/** A form of a field or two, over the screen. */
export function FormSheet({ title, unsaved, submitLabel, onSubmit, onClose, children }: Props) {
  const { t } = useTranslation();
  const unguarded = useLeaveGuard(unsaved);
  const { submit, busy, failure } = useSubmit(() => unguarded(onSubmit));
  const close = () => void (unsaved ? confirmDiscard().then((agreed) => agreed && onClose()) : onClose());
  const footer = (
    <>
      <Button grow kind="secondary" label={t('common.cancel')} onPress={close} />
      <Button grow label={submitLabel ?? t('common.save')} busy={busy} onPress={submit} />
    </>
  );
  return (
    <Sheet title={title} onClose={close} footer={footer}>
      {!!failure && <Callout accent="danger" message={failure} />}
      {children(submit)}
    </Sheet>
  );
}
