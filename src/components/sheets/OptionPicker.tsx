import { Redirect } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslation } from '@/i18n';
import { playHaptic, spacing } from '@/theme';

import type { Choice } from '../ChoiceTrack';
import { Icon, type IconName } from '../Icon';
import { ListRow } from '../ListRow';
import { matchesSearch } from '../matchesSearch';
import { SearchField } from '../SearchField';
import { Text } from '../Text';
import { createSheetChannel } from './createSheetChannel';
import { SheetFrame } from './SheetFrame';
import { SheetList } from './SheetList';

export interface PickerOption<Value> extends Choice<Value> {
  description?: string;
  icon?: IconName;
  leading?: ReactNode;
}

interface PickerRequest<Value> {
  title: string;
  options: readonly PickerOption<Value>[];
  /** The current choice. */
  value?: NoInfer<Value>;
  /** Adds a last row for the search text, such as "Create …". Return null for no row. */
  getCreateOption?: (searchText: string) => PickerOption<Value> | null;
}

const MAX_OPTIONS_WITHOUT_SEARCH = 9;

const { openSheet, useSheetRequest } = createSheetChannel<
  PickerRequest<unknown>,
  PickerOption<unknown>
>();

/** Resolves with the chosen option's `value`, or undefined if the sheet is dismissed. */
export async function pickOption<const Value extends string | number | null>(
  request: PickerRequest<Value>,
): Promise<Value | undefined> {
  const hasSearch = request.options.length > MAX_OPTIONS_WITHOUT_SEARCH || request.getCreateOption;
  const option = await openSheet(hasSearch ? '/sheets/search-options' : '/sheets/options', request);
  // The sheet returns only options that `request` supplied.
  return option?.value as Value | undefined;
}

export function OptionSheet(): ReactElement {
  const { request, closeSheet } = useSheetRequest();
  if (!request) return <Redirect href="/" />;
  return (
    <SheetFrame title={request.title}>
      <View role="radiogroup" aria-label={request.title}>
        {request.options.map((option) => (
          <OptionRow
            key={String(option.value)}
            option={option}
            isSelected={option.value === request.value}
            onSelect={closeSheet}
          />
        ))}
      </View>
    </SheetFrame>
  );
}

export function SearchableOptionSheet(): ReactElement {
  const { t } = useTranslation('ui');
  const { request, closeSheet } = useSheetRequest();
  const [searchText, setSearchText] = useState('');
  if (!request) return <Redirect href="/" />;

  const createOption = request.getCreateOption?.(searchText.trim());
  return (
    <SheetFrame title={request.title} size="full">
      <SearchField label={t('actions.search')} value={searchText} onChange={setSearchText} />
      <SheetList
        data={request.options.filter((option) =>
          matchesSearch(searchText, [option.label, option.description]),
        )}
        keyExtractor={(option) => String(option.value)}
        renderItem={({ item }) => (
          <OptionRow
            option={item}
            isSelected={item.value === request.value}
            onSelect={closeSheet}
          />
        )}
        ListEmptyComponent={
          <Text variant="description" align="center" style={styles.noResults}>
            {t('picker.noResults')}
          </Text>
        }
        ListFooterComponent={
          createOption && (
            <ListRow
              icon="plus"
              label={createOption.label}
              description={createOption.description}
              onPress={() => closeSheet(createOption)}
            />
          )
        }
      />
    </SheetFrame>
  );
}

interface OptionRowProps {
  option: PickerOption<unknown>;
  isSelected: boolean;
  onSelect: (option: PickerOption<unknown>) => void;
}

function OptionRow({ option, isSelected, onSelect }: OptionRowProps): ReactElement {
  return (
    <ListRow
      label={option.label}
      description={option.description}
      icon={option.icon}
      leading={option.leading}
      isSelected={isSelected}
      hasChevron={false}
      trailing={
        <Icon
          name={isSelected ? 'check-circle' : 'circle-outline'}
          size={24}
          tone={isSelected ? 'accent' : 'outline'}
        />
      }
      onPress={() => {
        playHaptic('selection');
        onSelect(option);
      }}
    />
  );
}

const styles = StyleSheet.create({
  noResults: { paddingVertical: spacing.xxl },
});
