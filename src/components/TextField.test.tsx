import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {Formik} from 'formik';
import {FormTextField} from './TextField';

test.each([
  [true, 1],
  [false, 0],
])('with submitsForm %s, Enter submits the form %d times', async (submitsForm, expectedCount) => {
  const onSubmit = jest.fn();
  render(
    <Formik initialValues={{name: 'Dana'}} onSubmit={onSubmit}>
      <FormTextField name="name" label="Name" submitsForm={submitsForm} />
    </Formik>,
  );
  await act(async () => fireEvent(screen.getByLabelText('Name'), 'submitEditing'));
  expect(onSubmit).toHaveBeenCalledTimes(expectedCount);
});
