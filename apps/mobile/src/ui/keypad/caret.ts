import { type InputHandle } from '../LabelledInput';
import { type Selection } from './editing';

/** A phone only reports its selection through events, so the last one reported is the truth. */
export const readSelection = (_input: InputHandle, lastReported: Selection): Selection => lastReported;

export const placeCaret = (input: InputHandle, caret: number): void => input.setSelection(caret, caret);
