import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { IconName } from '../Icon';
import { ListRow } from '../ListRow';
import { createSheetChannel } from './createSheetChannel';
import { SheetFrame } from './SheetFrame';

export interface MenuAction {
  icon: IconName;
  label: string;
  /** States the effect of the action. */
  description?: string;
  isDestructive?: boolean;
  /** Called after the menu has closed. */
  onPress: () => void;
}

interface ActionMenuRequest {
  title: string;
  subtitle?: string;
  actions: readonly MenuAction[];
}

const { openSheet, useSheetRequest } = createSheetChannel<ActionMenuRequest, MenuAction>();

export function showActionMenu(request: ActionMenuRequest): void {
  void openSheet('/sheets/actions', request).then((action) => action?.onPress());
}

export function ActionMenuSheet(): ReactElement {
  const { request, closeSheet } = useSheetRequest();
  if (!request) return <Redirect href="/" />;
  return (
    <SheetFrame title={request.title} subtitle={request.subtitle}>
      <View>
        {request.actions.map((action) => (
          <ListRow
            key={action.label}
            {...action}
            hasChevron={false}
            onPress={() => closeSheet(action)}
          />
        ))}
      </View>
    </SheetFrame>
  );
}
