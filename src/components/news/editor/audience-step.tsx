import IconCalendarTime from '@tabler/icons-react-native/IconCalendarTime';
import IconUsers from '@tabler/icons-react-native/IconUsers';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { isAllStaff, type Audience } from '@domain/news/audience';
import type { Post } from '@domain/news/post';
import { STAFF_ROLES } from '@domain/people/roles';

import type { PostControl } from '@/hooks/news/use-post-form';
import { useNow } from '@/hooks/ui/use-now';

import { Section } from '../../ui/card';
import { Chips } from '../../ui/chips';
import { FormDate } from '../../ui/date-field';
import { Field } from '../../ui/field';
import { FormSwitch } from '../../ui/form-fields';
import { SwitchRow } from '../../ui/switch-row';
import { HeadCount } from './head-count';
import { LocationFields } from './location-fields';

function AudienceFields({ control }: { control: PostControl }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'audience' });
  const audience = field.value;
  const change = (part: Partial<Audience>) => field.onChange({ ...audience, ...part });
  return (
    <Section title={t('news.audience.title')} icon={IconUsers}>
      <HeadCount audience={audience} invalid={fieldState.invalid} />
      <SwitchRow
        label={t('news.audience.allStaff')}
        hint={t('news.audience.allStaffHint')}
        value={isAllStaff(audience)}
        onChange={(all) => change({ roles: all ? [...STAFF_ROLES] : [], locationIds: [] })}
      />
      {!isAllStaff(audience) && (
        <>
          <Field label={t('news.audience.roles')} hint={t('news.audience.rolesHint')}>
            <Chips
              multiple
              label={t('news.audience.roles')}
              options={STAFF_ROLES.map((role) => ({
                value: role,
                label: t(`news.audience.holders.${role}`),
              }))}
              value={audience.roles}
              onChange={(roles) => change({ roles })}
            />
          </Field>
          <LocationFields value={audience.locationIds} onChange={(locationIds) => change({ locationIds })} />
        </>
      )}
      <SwitchRow
        label={t('news.audience.guests')}
        hint={t('news.audience.guestsHint')}
        value={audience.guests}
        onChange={(guests) => change({ guests })}
      />
    </Section>
  );
}

/** `published` is the post that is being corrected. Once it asks for confirmation, that cannot be taken back. */
export function AudienceStep({ control, published }: { control: PostControl; published: Post | null }) {
  const { t } = useTranslation();
  const now = useNow();
  const requiresReceipt = useWatch({ control, name: 'requiresReceipt' });
  return (
    <>
      <Section title={t('news.editor.delivery')} icon={IconCalendarTime}>
        {!published?.requiresReceipt && (
          <FormSwitch
            control={control}
            name="requiresReceipt"
            label={t('news.editor.requiresReceipt')}
            hint={t('news.editor.requiresReceiptHint')}
          />
        )}
        {requiresReceipt && (
          <FormDate
            control={control}
            name="confirmBy"
            mode="date"
            min={now}
            label={t('news.editor.confirmBy')}
            hint={t('news.editor.confirmByHint')}
          />
        )}
        {!published && (
          <FormDate
            control={control}
            name="publishAt"
            mode="datetime"
            min={now}
            label={t('news.editor.publishAt')}
            hint={t('news.editor.publishAtHint')}
          />
        )}
      </Section>
      <AudienceFields control={control} />
    </>
  );
}
