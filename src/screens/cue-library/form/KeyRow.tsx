import {
  type ReactElement,
  type Ref,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import { type Control, useController } from 'react-hook-form';

import { ListRow } from '@/src/components/ListRow';
import type { TextFieldHandle } from '@/src/components/TextField';
import { TextFieldRow } from '@/src/components/TextFieldRow';
import {
  type CueFormValues,
  formatKeyText,
  isValidKeyText,
  KEY_FORMAT_MESSAGE,
} from '@/src/project/cues/cueForm';
import { parseMusicalKey } from '@/src/project/cues/parseMusicalKey';

import { KeyPickerSheet } from '../KeyPickerSheet';
import { FieldError } from './FieldError';

interface KeyRowProps {
  ref: Ref<TextFieldHandle>;
  control: Control<CueFormValues>;
  onSubmit: () => void;
}

/** A tap opens the picker. `ref.focus()` makes the row a text field, so the keyboard stays up. */
export function KeyRow({ ref, control, onSubmit }: KeyRowProps): ReactElement {
  const { value: text, onChange: setText } = useController({ control, name: 'key' }).field;
  const inputRef = useRef<TextFieldHandle>(null);
  const [isTyping, setIsTyping] = useState(false);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const key = parseMusicalKey(text);
  const isValid = isValidKeyText(text);

  useImperativeHandle(ref, () => ({ focus: () => setIsTyping(true) }), []);
  // iOS applies `selectTextOnFocus` in focus(), but not for `autoFocus`.
  useEffect(() => {
    if (isTyping) inputRef.current?.focus();
  }, [isTyping]);

  if (isTyping || !isValid) {
    return (
      <>
        <TextFieldRow
          ref={inputRef}
          label="Key"
          placeholder="Such as Em or Bb"
          value={text}
          onChangeText={setText}
          autoCorrect={false}
          selectTextOnFocus
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => isValid && onSubmit()}
          onFocus={() => setIsTyping(true)}
          onBlur={() => setIsTyping(false)}
        />
        {!isValid && <FieldError message={KEY_FORMAT_MESSAGE} />}
      </>
    );
  }
  return (
    <>
      <ListRow
        title="Key"
        value={formatKeyText(key) || 'None'}
        hasChevron
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <KeyPickerSheet
          value={key}
          emptyLabel="No key"
          onChange={(pickedKey) => setText(formatKeyText(pickedKey))}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
