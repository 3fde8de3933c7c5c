import type { ReactElement } from 'react';

import { ListGroup, ListRow } from '@/components';
import { describeType, pickTransactionType } from '@/components/ledger/pickTransactionType';
import { type FormType, transactionTypes } from '@/components/ledger/transactionTypes';
import { useTranslation } from '@/i18n';

const DEFAULT_TYPES: FormType[] = ['buy', 'sell', 'dividend', 'fee'];
const TYPES_BY_ERROR_CODE: Partial<Record<string, FormType[]>> = {
  direction_required: ['buy', 'sell', 'fund_transfer'],
  destination_required: ['custody_transfer', 'fund_transfer', 'sell'],
  cost_required: ['buy', 'bonus_shares', 'staking_reward'],
  unknown_corporate_action: ['split', 'asset_exchange', 'spin_off', 'bonus_shares', 'rights_sale'],
};

interface RowTypeListProps {
  errorCode: string | null;
  onSelect: (type: FormType) => void;
}

/** The likely types of a row with `errorCode`, and a picker for the rest. */
export function RowTypeList({ errorCode, onSelect }: RowTypeListProps): ReactElement {
  const { t } = useTranslation('imports');
  const likelyTypes = TYPES_BY_ERROR_CODE[errorCode ?? ''] ?? DEFAULT_TYPES;

  async function pickOtherType(): Promise<void> {
    const otherTypes = transactionTypes.filter((type) => !likelyTypes.includes(type));
    const type = await pickTransactionType(otherTypes);
    if (type !== undefined) onSelect(type);
  }

  return (
    <ListGroup title={t('correction.typeTitle')}>
      {likelyTypes.map((type) => (
        <ListRow key={type} {...describeType(type)} onPress={() => onSelect(type)} />
      ))}
      <ListRow
        icon="dots-horizontal"
        label={t('correction.otherType')}
        onPress={() => void pickOtherType()}
      />
    </ListGroup>
  );
}
