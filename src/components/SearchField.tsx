import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useTranslation } from '@/i18n';
import { colors, radii } from '@/theme';

import { BaseInput } from './form/BaseInput';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Row } from './Layout';

interface SearchFieldProps {
  /** The placeholder and accessible name. */
  label: string;
  value: string;
  onChange: (text: string) => void;
  autoFocus?: boolean;
}

const MAX_QUERY_LENGTH = 60;

export function SearchField({ label, value, onChange, autoFocus }: SearchFieldProps): ReactElement {
  const { t } = useTranslation('ui');
  return (
    <Row gap="sm" style={styles.field}>
      <Icon name="magnify" size={20} />
      <BaseInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChange}
        maxLength={MAX_QUERY_LENGTH}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          label={t('actions.clearSearch')}
          variant="plain"
          tone="secondary"
          onPress={() => onChange('')}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  field: {
    paddingLeft: 14,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
});
