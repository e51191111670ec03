import { useEffect, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { IMAGES_MAX } from '@domain/news/content';

import type { PostControl } from '@/hooks/news/use-post-form';

import { ImageUploadField } from '../../files/image-upload';
import { FormMarkdown } from '../../markdown/form-markdown';
import { Card } from '../../ui/card';
import { FormText } from '../../ui/form-fields';

interface Props {
  control: PostControl;
  postId: string;
  onUploading: (uploading: boolean) => void;
}

export function ContentStep({ control, postId, onUploading }: Props) {
  const { t } = useTranslation();
  const {
    field: { value: imageUrls, onChange: setImageUrls },
  } = useController({ control, name: 'imageUrls' });
  const scope = { kind: 'post', id: postId } as const;
  const [intoText, setIntoText] = useState(false);
  const [belowText, setBelowText] = useState(false);
  useEffect(() => onUploading(intoText || belowText), [intoText, belowText, onUploading]);
  return (
    <Card>
      <FormText control={control} name="title" label={t('news.editor.title')} required />
      <FormMarkdown
        control={control}
        name="body"
        label={t('news.editor.body')}
        required
        scope={scope}
        onBusyChange={setIntoText}
      />
      <ImageUploadField
        label={t('news.editor.images')}
        scope={scope}
        most={IMAGES_MAX}
        value={imageUrls}
        onChange={setImageUrls}
        onBusyChange={setBelowText}
      />
    </Card>
  );
}
