import { useState } from 'react';
import { useController, type FieldError, type FieldValues } from 'react-hook-form';

import { normalizeText } from '../../utils/textLength';
import { Chip } from '../common/Chip';
import { ChipRow } from '../common/ChipRow';
import { IconButton } from '../common/IconButton';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { FramedInput } from './FramedInput';

const MAX_SUGGESTION_COUNT = 4;

interface TagsFieldProps<Values extends FieldValues, Output> extends FieldProps<Values, Output> {
  /** Names the button that opens the input, and the input: `Add a goal`. */
  addLabel: string;
  maxItems: number;
  placeholder?: string;
  suggestions?: readonly string[];
}

/** Returns `tags` with `text` appended, unless it is blank or present in any letter case. */
function appendTag(tags: string[], text: string): string[] {
  const tag = normalizeText(text);
  const isDuplicate = tags.some((other) => other.toLowerCase() === tag.toLowerCase());
  return tag === '' || isDuplicate ? tags : [...tags, tag];
}

/** An array's error is its own or, as a sparse array, that of its items. */
function getFirstMessage(error: FieldError | (FieldError | undefined)[] | undefined) {
  return Array.isArray(error) ? error.find(Boolean)?.message : error?.message;
}

/** A list of short texts. The text being typed is part of the value, so a submit never loses it. */
export function TagsField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  addLabel,
  maxItems,
  placeholder,
  suggestions = [],
}: TagsFieldProps<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  const [draft, setDraft] = useState<{ tags: string[]; text: string } | null>(null);
  const value: string[] = field.value;
  const tags = draft?.tags ?? value;
  const unusedSuggestions = suggestions
    .filter((suggestion) => appendTag(value, suggestion) !== value)
    .slice(0, MAX_SUGGESTION_COUNT);

  function changeDraftText(text: string) {
    setDraft({ tags, text });
    field.onChange(appendTag(tags, text));
  }

  function commitTags(nextTags: string[]) {
    setDraft(null);
    field.onChange(nextTags);
  }

  return (
    <FieldFrame label={label} hint={hint} errorMessage={getFirstMessage(fieldState.error)}>
      <ChipRow wraps>
        {tags.map((tag) => (
          <Chip
            key={tag}
            label={tag}
            aria-label={`Remove ${tag}`}
            isTinted
            trailingIcon="close"
            onPress={() => commitTags(value.filter((other) => other !== tag))}
          />
        ))}
        {!draft && tags.length < maxItems && (
          <Chip label={addLabel} icon="add" onPress={() => setDraft({ tags, text: '' })} />
        )}
      </ChipRow>
      {draft && (
        <FramedInput
          aria-label={addLabel}
          autoFocus
          placeholder={placeholder}
          returnKeyType="done"
          value={draft.text}
          onChangeText={changeDraftText}
          onSubmitEditing={() => commitTags(value)}
          trailing={<IconButton icon="checkmark" label="Done" onPress={() => commitTags(value)} />}
        />
      )}
      {draft?.text === '' && unusedSuggestions.length > 0 && (
        <ChipRow wraps>
          {unusedSuggestions.map((suggestion) => (
            <Chip
              key={suggestion}
              label={suggestion}
              onPress={() => commitTags(appendTag(tags, suggestion))}
            />
          ))}
        </ChipRow>
      )}
    </FieldFrame>
  );
}
