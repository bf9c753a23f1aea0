import type { ElementType } from '../../model/bindings';
import { createElement, duplicateElement } from '../../model/editing/newElements';
import { MAX_ELEMENT_COUNT, type LayoutElement } from '../../model/layout';
import { useServices } from '../../services/ServicesContext';
import { elementAdded } from '../../state/editorSlice';
import { useAppDispatch } from '../../state/hooks';

export type ElementActions = {
  /** Returns null, and tells the player why, when the layout is full. */
  prepareElement: (type: ElementType) => LayoutElement | null;
  addElementOfType: (type: ElementType) => void;
  addDuplicate: (element: LayoutElement) => void;
};

/** The ways to get one more element beside `elements`. */
export function useElementActions(elements: readonly LayoutElement[]): ElementActions {
  const dispatch = useAppDispatch();
  const { createUuid, showToast } = useServices();

  function checkCapacity(): boolean {
    if (elements.length < MAX_ELEMENT_COUNT) return true;
    showToast(`A layout holds ${MAX_ELEMENT_COUNT} controls. Delete one to add another.`);
    return false;
  }

  function prepareElement(type: ElementType): LayoutElement | null {
    return checkCapacity() ? createElement(createUuid(), type, elements) : null;
  }

  return {
    prepareElement,
    addElementOfType(type) {
      const element = prepareElement(type);
      if (element) dispatch(elementAdded(element));
    },
    addDuplicate(element) {
      if (checkCapacity()) dispatch(elementAdded(duplicateElement(createUuid(), element, elements)));
    },
  };
}
