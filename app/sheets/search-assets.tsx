export { AssetPickerSheet as default } from '@/components/ledger/AssetPickerSheet';
