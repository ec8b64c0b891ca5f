import type {ComponentProps, ReactElement} from 'react';
import {Banner} from './Banner';
import {Button} from './Button';

interface Props extends ComponentProps<typeof Button> {
  /** The result of `useForm`. */
  form: {isSubmitting: boolean; submitError: string | undefined; submitForm: () => unknown};
}

/** Submits `form`, below the last failure that belongs to no field. */
export function SubmitButton({form, ...props}: Props): ReactElement {
  return (
    <>
      {form.submitError !== undefined && <Banner message={form.submitError} />}
      <Button busy={form.isSubmitting} onPress={form.submitForm} {...props} />
    </>
  );
}
