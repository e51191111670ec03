import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { FileScope } from '@domain/files/scope';
import { image } from '@domain/markdown/edits';

import { radius, space, typeScale } from '@/constants/tokens';
import { useUpload } from '@/hooks/files/use-upload';
import { useEdits } from '@/hooks/markdown/use-edits';
import { useLayout } from '@/hooks/ui/use-layout';
import { themedStyles } from '@/lib/theme';

import { UploadProgress } from '../files/upload-progress';
import { Field, type FieldProps } from '../ui/field';
import type { Bound } from '../ui/form-fields';
import { Segments } from '../ui/segments';
import { Row } from '../ui/stack';
import { Text } from '../ui/text';
import { TextBox } from '../ui/text-box';
import { ImageTool } from './image-tool';
import { LongMarkdown } from './long-markdown';
import { Toolbar } from './toolbar';

const MODES = ['write', 'preview'] as const;

/** The box scrolls within itself, so that the toolbar stays near; on a phone it fits above the keyboard. */
const BOX_HEIGHT = { phone: 240, roomy: 380 };

interface Props extends FieldProps {
  /** The record that inserted images belong to. */
  scope: FileScope;
  placeholder?: string;
  /** Tells the form while an image is not in the text yet. */
  onBusyChange?: (busy: boolean) => void;
}

/** A form's Markdown field, with a toolbar and a preview. */
export function FormMarkdown<Values extends FieldValues, Output>({
  control,
  name,
  scope,
  placeholder,
  onBusyChange,
  ...labels
}: Bound<Values, Output> & Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { tablet } = useLayout();
  const [mode, setMode] = useState<(typeof MODES)[number]>('write');
  const {
    field: { ref: register, value, onChange, onBlur },
    fieldState: { error, invalid },
  } = useController({ control, name });
  const body: string = value ?? '';
  const { apply, attach, inputProps } = useEdits(body, onChange);
  const upload = useUpload(
    scope,
    (file) => apply(image(file.name.replace(/\.\w+$/, ''), file.url)),
    onBusyChange,
  );

  return (
    <Field {...labels} error={error?.message}>
      <Row wrap gap="xs" justify="space-between">
        <View style={tablet ? styles.modes : styles.fullWidth}>
          <Segments
            options={MODES.map((one) => ({ value: one, label: t(`markdown.${one}`) }))}
            value={mode}
            onChange={setMode}
          />
        </View>
        {mode === 'write' && (
          <View style={styles.tools}>
            <Toolbar apply={apply}>
              <ImageTool upload={upload} />
            </Toolbar>
          </View>
        )}
      </Row>
      <UploadProgress upload={upload} />
      {mode === 'write' ? (
        <TextBox
          {...inputProps}
          ref={(element) => {
            attach(element);
            register(element);
          }}
          multiline
          label={labels.label}
          placeholder={placeholder}
          invalid={invalid}
          onBlur={onBlur}
          style={{ height: BOX_HEIGHT[tablet ? 'roomy' : 'phone'], lineHeight: typeScale.body.lineHeight }}
        />
      ) : (
        <View style={styles.preview}>
          {body.trim() ? <LongMarkdown body={body} /> : <Text ink="muted">{t('markdown.nothingYet')}</Text>}
        </View>
      )}
    </Field>
  );
}

const useStyles = themedStyles((colors) => ({
  modes: { minWidth: 220 },
  fullWidth: { width: '100%' },
  tools: { flexShrink: 1 },
  preview: {
    minHeight: BOX_HEIGHT.phone,
    padding: space.snug,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.control,
  },
}));
