import {useField} from 'formik';
import Info from 'lucide-react-native/icons/info';
import {useRef, type ComponentProps, type ReactElement} from 'react';
import {Banner} from '../../components/Banner';
import {Chip, ChipRow} from '../../components/Chip';
import {FormTextField} from '../../components/TextField';
import {useDebouncedValue} from '../../hooks/useDebouncedValue';
import {useAppSelector} from '../../hooks/useStore';
import {
  findPlaceholderProblem,
  formatPlaceholder,
  listBracketedText,
  normalizePlaceholders,
  RECIPIENT_NAME_KEY,
  SENDER_NAME_KEY,
} from '../../services/generated/placeholders';
import {selectFieldKeys, selectMemberFields} from '../../services/memberFields/memberFields';

/** Longer than a pause between keys, so that a half-typed placeholder is not reported. */
const NOTICE_DELAY_MS = 1_000;

const NAME_CHIPS = [
  {name: 'Their name', placeholder: formatPlaceholder(RECIPIENT_NAME_KEY)},
  {name: 'My name', placeholder: formatPlaceholder(SENDER_NAME_KEY)},
];

function PlaceholderNotice({text}: {text: string}): ReactElement | null {
  const fieldKeys = useAppSelector(selectFieldKeys);
  const savedText = normalizePlaceholders(useDebouncedValue(text, NOTICE_DELAY_MS), fieldKeys);
  const problem = findPlaceholderProblem(savedText, fieldKeys);
  const bracketedTexts = listBracketedText(savedText);
  if (problem) {
    return <Banner tone="warning" message={problem} />;
  }
  return bracketedTexts.length > 0 ? (
    <Banner
      tone="info"
      icon={Info}
      message={`${bracketedTexts.join(', ')} will be sent exactly as written.`}
    />
  ) : null;
}

interface Props extends ComponentProps<typeof FormTextField> {
  /** Offers the member fields only. */
  forUrl?: boolean;
}

/** A `FormTextField` in a card, with chips that insert a placeholder at the cursor. */
export function TemplateField({forUrl, ...props}: Props): ReactElement {
  const [{value: text}, {error, touched}, {setValue}] = useField<string>(props.name);
  const fields = useAppSelector(selectMemberFields);
  const selection = useRef<{start: number; end: number}>(undefined);
  const chips = forUrl ? fields : [...NAME_CHIPS, ...fields];

  function insertPlaceholder(placeholder: string): void {
    const {start, end} = selection.current ?? {start: text.length, end: text.length};
    setValue(text.slice(0, start) + placeholder + text.slice(end));
    selection.current = {start: start + placeholder.length, end: start + placeholder.length};
  }

  return (
    <>
      <FormTextField
        {...props}
        onSelectionChange={event => {
          selection.current = event.nativeEvent.selection;
        }}
      />
      {chips.length > 0 && (
        <ChipRow>
          {chips.map(({name, placeholder}) => (
            <Chip
              key={placeholder}
              label={`+ ${name}`}
              aria-label={`Insert ${name}`}
              onPress={() => insertPlaceholder(placeholder)}
            />
          ))}
        </ChipRow>
      )}
      {!(touched && error) && <PlaceholderNotice text={text} />}
    </>
  );
}
