export { ActionMenuSheet as default } from '@/components/sheets/ActionMenu';
