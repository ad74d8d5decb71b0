import type { Point } from '@route-optimizer/core/geo';
import type { Place } from '@route-optimizer/core/model';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { AddressField } from '@/features/geocode-stops';
import { ActionBar } from '@/shared/ui/ActionBar';
import { Button } from '@/shared/ui/Button';
import { ScreenScroll } from '@/shared/ui/Screen';

interface RetypeFormProps {
  address: string;
  near: Point | null;
  /** With a location when a suggestion was picked. */
  onSubmit: (place: Place) => void;
  onPressCancel: () => void;
}

export function RetypeForm({
  address,
  near,
  onSubmit,
  onPressCancel,
}: RetypeFormProps): ReactElement {
  const [text, setText] = useState(address);
  const isEmpty = text.trim() === '';
  function submit(): void {
    if (!isEmpty) onSubmit({ address: text.trim() });
  }
  return (
    <>
      <ScreenScroll>
        <AddressField
          autoFocus
          label="Address"
          value={text}
          near={near}
          onChangeText={setText}
          onPick={onSubmit}
          onSubmitEditing={submit}
          returnKeyType="search"
          testID="address-review-field"
        />
      </ScreenScroll>
      <ActionBar>
        <View className="flex-row gap-2">
          <Button
            variant="outline"
            label="Cancel"
            onPress={onPressCancel}
            className="w-[140px]"
            testID="address-review-cancel"
          />
          <Button
            label="Look up"
            disabled={isEmpty}
            onPress={submit}
            className="flex-1"
            testID="address-review-look-up"
          />
        </View>
      </ActionBar>
    </>
  );
}
