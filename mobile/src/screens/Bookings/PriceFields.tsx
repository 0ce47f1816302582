import type { ReactElement } from 'react';
import { useController, useWatch, type FieldPath, type FieldValues } from 'react-hook-form';
import { AmountField } from '../../components/form/AmountField';
import type { FieldProps } from '../../components/form/fieldProps';
import { SwitchField } from '../../components/form/SwitchField';
import { useAccount } from '../../data/account';
import { CardsOffNotice } from './CardsOffNotice';

/** A price, and whether it is taken by card or left to the instructor to collect. */
export function PriceFields<Values extends FieldValues & { clientsPayDirectly: boolean }, Parsed>({
  control,
  name,
  label,
}: FieldProps<Values, Parsed>): ReactElement {
  const { currency } = useAccount();
  const direct = useController({ control, name: 'clientsPayDirectly' as FieldPath<Values> }).field;
  const isPriced = /[1-9]/.test(useWatch({ control, name }));
  return (
    <>
      <AmountField
        control={control}
        name={name}
        label={label}
        currency={currency}
        hint="0 makes it free."
      />
      {isPriced && (
        <SwitchField
          control={control}
          name={direct.name}
          label="Clients pay me directly"
          hint="They book at once with no card, and see the price as payable to you."
        />
      )}
      {isPriced && !direct.value && <CardsOffNotice onPayDirectly={() => direct.onChange(true)} />}
    </>
  );
}
