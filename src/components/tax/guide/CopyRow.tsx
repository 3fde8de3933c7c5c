import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Amount, Column, Icon, Text, Touchable } from '@/components';
import { useTranslation } from '@/i18n';
import { spacing } from '@/theme';

import { formatFormAmount, formatFormDate } from './formText';
import type { ValueCopier } from './useValueCopier';

interface FieldProps {
  label: string;
  hint?: string;
  box?: string | null;
  /** Identifies the card that holds the row. */
  groupKey: string;
  copier: ValueCopier;
}

interface CopyRowProps extends FieldProps {
  /** What a tap copies. */
  text: string;
  /** A short value, shown beside the label. Without it, `text` is shown below the label. */
  children?: ReactNode;
}

/** One field of the tax form. */
export function CopyRow({
  label,
  hint,
  box,
  groupKey,
  copier,
  text,
  children,
}: CopyRowProps): ReactElement {
  const { t } = useTranslation('tax');
  // A value that changes after it was copied loses its mark.
  const key = [groupKey, label, text].join(':');
  const isCopied = copier.copiedKeys.has(key);
  return (
    <Touchable
      accessibilityHint={t(isCopied ? 'guide.copied' : 'guide.copyHint')}
      onPress={() => void copier.copyValue(key, text)}
      style={styles.row}
    >
      <Column fill gap="none">
        {box != null && (
          <Text variant="labelStrong" tone="tax">
            {t('guide.box', { box })}
          </Text>
        )}
        <Text variant="label">{label}</Text>
        {hint !== undefined && <Text variant="caption">{hint}</Text>}
        {!children && <Text variant="bodyStrong">{text}</Text>}
      </Column>
      {children ? <Column style={styles.value}>{children}</Column> : null}
      <Icon
        name={isCopied ? 'check-circle' : 'content-copy'}
        size={20}
        tone={isCopied ? 'positive' : 'accent'}
      />
    </Touchable>
  );
}

export function AmountCopyRow({
  amountEur,
  ...fieldProps
}: FieldProps & { amountEur: string }): ReactElement {
  return (
    <CopyRow {...fieldProps} text={formatFormAmount(amountEur)}>
      <Amount value={amountEur} />
    </CopyRow>
  );
}

export function DateCopyRow({ date, ...fieldProps }: FieldProps & { date: string }): ReactElement {
  const text = formatFormDate(date);
  return (
    <CopyRow {...fieldProps} text={text}>
      <Text variant="bodyStrong">{text}</Text>
    </CopyRow>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.sm },
  value: { maxWidth: '50%' },
});
