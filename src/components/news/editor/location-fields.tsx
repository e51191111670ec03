import { useTranslation } from 'react-i18next';

import { wholeRegions, withRegions } from '@domain/news/audience';

import { useLocations } from '@/hooks/people/use-locations';

import { Field } from '../../ui/field';
import { Picker } from '../../ui/picker';

/** Chooses locations one by one, or a region's all at once. Only the locations are stored. */
export function LocationFields({
  value,
  onChange,
}: {
  value: string[];
  onChange: (locationIds: string[]) => void;
}) {
  const { t } = useTranslation();
  const { data: locations = [] } = useLocations();
  const regions = wholeRegions(
    locations,
    locations.map(({ id }) => id),
  );
  return (
    <>
      {regions.length > 1 && (
        <Field label={t('news.audience.regions')} hint={t('news.audience.regionsHint')}>
          <Picker
            multiple
            label={t('news.audience.regions')}
            options={regions.map((region) => ({ value: region, label: region }))}
            value={wholeRegions(locations, value)}
            onChange={(chosen) => onChange(withRegions(locations, value, chosen))}
          />
        </Field>
      )}
      <Field label={t('news.audience.locations')} hint={t('news.audience.locationsHint')}>
        <Picker
          multiple
          label={t('news.audience.locations')}
          options={locations.map(({ id, name, region }) => ({ value: id, label: name, hint: region }))}
          value={value}
          onChange={(chosen) => onChange(chosen)}
        />
      </Field>
    </>
  );
}
