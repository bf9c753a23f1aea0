import { useFormik } from 'formik';
import { useEffect, useMemo } from 'react';

import type { LayoutContent } from '../../model/layout';
import { useServices } from '../../services/ServicesContext';
import { elementSelected } from '../../state/editorSlice';
import { useAppDispatch } from '../../state/hooks';
import { saveLayout } from '../../state/layoutsSlice';

import { getElementCountError, getElementErrors, validateDraft, type ElementErrors } from './validateDraft';

/** One instance, so that an edit of a valid draft does not redraw the other controls. */
const NO_ELEMENT_ERRORS: ReadonlyMap<string, ElementErrors> = new Map();

type DraftFormOptions = {
  draft: LayoutContent;
  layoutId: string | undefined;
  otherNames: readonly string[];
  onSaved: () => void;
};

/** The errors to show. One about a missing value appears only after an attempt to save. */
export type DraftForm = {
  nameError: string | undefined;
  elementCountError: string | undefined;
  errorsByElementId: ReadonlyMap<string, ElementErrors>;
  save: () => Promise<void>;
};

/** The store owns the values, because it keeps their history. Formik validates and submits a copy. */
export function useDraftForm({ draft, layoutId, otherNames, onSaved }: DraftFormOptions): DraftForm {
  const dispatch = useAppDispatch();
  const { showToast } = useServices();

  const { values, errors, submitCount, isSubmitting, setValues, validateForm, submitForm } = useFormik({
    initialValues: draft,
    validate: (content) => validateDraft(content, otherNames),
    onSubmit(content, { setSubmitting }) {
      const layout = dispatch(saveLayout(content, layoutId));
      // After a successful write the form stays submitting, so that a second tap cannot save a copy.
      if (!layout) return setSubmitting(false);
      showToast(`Saved “${layout.name}”`);
      onSaved();
    },
  });

  useEffect(() => {
    void setValues(draft);
  }, [draft, setValues]);

  const hasTriedToSave = submitCount > 0;

  const errorsByElementId = useMemo(() => {
    const shownErrors = new Map<string, ElementErrors>();
    values.elements.forEach(({ id }, index) => {
      const { label, binding } = getElementErrors(errors, index) ?? {};
      if (hasTriedToSave && binding) shownErrors.set(id, { label, binding });
      else if (label) shownErrors.set(id, { label });
    });
    return shownErrors.size > 0 ? shownErrors : NO_ELEMENT_ERRORS;
  }, [values.elements, errors, hasTriedToSave]);

  async function save(): Promise<void> {
    if (isSubmitting) return;
    await submitForm();
    const currentErrors = await validateForm();
    const invalidElement = draft.elements.find((_, index) => getElementErrors(currentErrors, index));
    if (invalidElement) dispatch(elementSelected(invalidElement.id));
  }

  return {
    nameError: hasTriedToSave || draft.name !== '' ? errors.name : undefined,
    elementCountError: hasTriedToSave ? getElementCountError(errors) : undefined,
    errorsByElementId,
    save,
  };
}
