export { OptionSheet as default } from '@/components/sheets/OptionPicker';
