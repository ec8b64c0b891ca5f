import {getIn, useFormik, type FormikContextType, type FormikValues} from 'formik';
import type {AnySchema} from 'yup';
import {getErrorMessage, isProblem} from '../services/problem';

interface FormOptions<Values> {
  initialValues: Values;
  validationSchema: AnySchema;
  /** May reject. The failure appears beside its field, or else in `submitError`. */
  onSubmit: (values: Values) => Promise<unknown>;
}

export type Form<Values> = FormikContextType<Values> & {submitError: string | undefined};

/** Formik with the server's refusals mapped onto the form. Pass the result to `FormikProvider`. */
export function useForm<Values extends FormikValues>({
  onSubmit,
  ...options
}: FormOptions<Values>): Form<Values> {
  const formik = useFormik<Values>({
    ...options,
    async onSubmit(values, {setFieldError, setStatus}) {
      setStatus(undefined);
      try {
        await onSubmit(values);
      } catch (error) {
        const fieldErrors = (isProblem(error) && error.fieldErrors) || [];
        const visibleErrors = fieldErrors.filter(
          ({field}) => typeof getIn(values, field) === 'string',
        );
        visibleErrors.forEach(({field, message}) => setFieldError(field, message));
        setStatus(visibleErrors.length > 0 ? undefined : getErrorMessage(error));
      }
    },
  });
  return {...formik, submitError: formik.status};
}
