export { SearchableOptionSheet as default } from '@/components/sheets/OptionPicker';
