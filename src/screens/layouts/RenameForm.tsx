import { useFormik, type FormikErrors } from 'formik';
import type { ReactElement } from 'react';

import type { Layout } from '../../model/layout';
import { createUniqueNameSchema } from '../../model/layoutNames';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { renameLayout, selectCustomLayoutNames } from '../../state/layoutsSlice';
import { Button } from '../../ui/Button';
import { TextField } from '../../ui/TextField';

type RenameValues = { name: string };

export function RenameForm({ layout, onRenamed }: { layout: Layout; onRenamed: () => void }): ReactElement {
  const dispatch = useAppDispatch();
  const otherNames = useAppSelector(selectCustomLayoutNames).filter((name) => name !== layout.name);

  function validateName({ name }: RenameValues): FormikErrors<RenameValues> {
    const { error } = createUniqueNameSchema(otherNames).safeParse(name);
    return error ? { name: error.issues[0]?.message } : {};
  }

  const { values, errors, handleChange, submitForm } = useFormik<RenameValues>({
    initialValues: { name: layout.name },
    validate: validateName,
    onSubmit({ name }) {
      // After a failed write the form stays open with the typed name.
      if (dispatch(renameLayout(layout, name))) onRenamed();
    },
  });

  return (
    <>
      <TextField
        label="Name"
        value={values.name}
        error={errors.name}
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        submitBehavior="submit"
        onChangeText={handleChange('name')}
        onSubmitEditing={submitForm}
      />
      <Button label="Save" tone="primary" onPress={submitForm} />
    </>
  );
}
