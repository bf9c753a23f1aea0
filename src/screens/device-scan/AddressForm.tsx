import { useFormik } from 'formik';
import type { ReactElement } from 'react';
import * as z from 'zod';

import { parseAddress } from '../../../modules/hid-device/src';
import { Button } from '../../ui/Button';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';

const addressSchema = z
  .string()
  .transform(parseAddress)
  .pipe(z.string({ error: 'Enter 12 characters, using only 0–9 and A–F, like 3C:5A:B4:01:9E:D7.' }));

export function AddressForm({ onSubmit }: { onSubmit: (address: string) => void }): ReactElement {
  const form = useFormik({
    initialValues: { address: '' },
    validate({ address }) {
      const { error } = addressSchema.safeParse(address);
      return error ? { address: error.issues[0]?.message } : {};
    },
    onSubmit: ({ address }) => onSubmit(addressSchema.parse(address)),
  });

  return (
    <>
      <Text color="secondaryText">
        Look under About or Status in the TV&apos;s settings, then open its pairing screen.
      </Text>
      <TextField
        label="Bluetooth address"
        placeholder="00:00:00:00:00:00"
        value={form.values.address}
        error={form.submitCount > 0 ? form.errors.address : undefined}
        onChangeText={form.handleChange('address')}
        onSubmitEditing={() => form.handleSubmit()}
        autoFocus
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        // Android's only keyboard with letters, a digit row and no suggestions.
        keyboardType="visible-password"
        returnKeyType="go"
        submitBehavior="submit"
      />
      <Button label="Connect" tone="primary" onPress={() => form.handleSubmit()} />
    </>
  );
}
