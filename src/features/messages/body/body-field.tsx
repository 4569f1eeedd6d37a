import { type ReactNode, useRef, useState } from 'react';
import type { TextInput as NativeTextInput } from 'react-native';
import { twMerge } from 'tailwind-variants';

import { Card, Divider, Field, TextInput } from '@/components/ui';

import { insertText } from './body-text';
import { PlaceholderMenu, PlaceholderMenuToggle } from './placeholder-menu';
import type { RenderContext } from './sms-size';
import { SmsSizeSummary } from './sms-size-summary';
import { FieldToolbar } from '../components/field-toolbar';

type BodyFieldProps = {
  label?: string;
  value: string;
  onChange: (body: string) => void;
  renderContext: RenderContext;
  error?: string;
  /** FieldToolbarButtons. With them, the placeholder menu starts collapsed. */
  renderActions?: (insertAtCursor: (text: string) => void) => ReactNode;
};

/** The text of a message or a template, with its placeholder menu and segment count. */
export function BodyField({
  label,
  value,
  onChange,
  renderContext,
  error,
  renderActions,
}: BodyFieldProps) {
  const inputRef = useRef<NativeTextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  const [isMenuOpen, setIsMenuOpen] = useState(!renderActions);
  const [cursorIndex, setCursorIndex] = useState<number>();
  // Set only after an insertion: a selection that is always controlled disturbs Android's keyboards.
  const [selection, setSelection] = useState<{ start: number; end: number }>();

  function insertAtCursor(text: string) {
    const result = insertText(value, cursorIndex ?? value.length, text);
    onChange(result.body);
    setCursorIndex(result.cursorIndex);
    setSelection({ start: result.cursorIndex, end: result.cursorIndex });
  }

  function insertPlaceholder(placeholder: string) {
    inputRef.current?.focus();
    insertAtCursor(placeholder);
  }

  return (
    <Field label={label} error={error}>
      <Card className={twMerge(isFocused && 'border-accent', error && 'border-danger')}>
        <TextInput
          ref={inputRef}
          multiline
          aria-label="Message"
          placeholder="Write your message"
          value={value}
          selection={selection}
          scrollEnabled={false}
          onChangeText={(body) => {
            setSelection(undefined);
            onChange(body);
          }}
          onSelectionChange={({ nativeEvent }) => {
            setSelection(undefined);
            setCursorIndex(nativeEvent.selection.end);
          }}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          className="min-h-[78px] py-3 leading-[23px] web:field-sizing-content web:resize-none"
        />
        <SmsSizeSummary body={value} renderContext={renderContext} onChangeBody={onChange} />
        {renderActions && (
          <FieldToolbar>
            {renderActions(insertAtCursor)}
            <PlaceholderMenuToggle isOpen={isMenuOpen} onPress={() => setIsMenuOpen(!isMenuOpen)} />
          </FieldToolbar>
        )}
        {isMenuOpen && (
          <>
            <Divider className="-mx-3.5" />
            <PlaceholderMenu onSelect={insertPlaceholder} />
          </>
        )}
      </Card>
    </Field>
  );
}
