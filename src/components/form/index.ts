export { CurrencyField, SegmentedField, SelectField, SwitchField } from './ChoiceFields';
export { DateField } from './DateField';
export { DecimalField } from './DecimalField';
export { Field, PickerInput } from './Field';
export { FormScreen } from './FormScreen';
export { FieldRow, FormSection } from './FormSection';
export {
  choiceSchema,
  createDecimalSchema,
  createTextSchema,
  emailSchema,
  getDecimalError,
  isDecimal,
  pastDateSchema,
} from './rules';
export { Input, TextField } from './TextField';
export { useDiscardConfirmation } from './useDiscardConfirmation';
export { useField, type ControlledProps } from './useField';
