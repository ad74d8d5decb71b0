import AsyncStorage from '@react-native-async-storage/async-storage';
import { confirm } from '@/shared/ui/prompts';

const TOLD_KEY = 'truck-navigation-notice';

/** Asks once on each device. False when the driver backs out. */
export async function acceptTruckNotice(): Promise<boolean> {
  if (await AsyncStorage.getItem(TOLD_KEY)) return true;
  const accepted = await confirm({
    title: 'Mind the truck’s limits',
    message:
      'Other apps get only the destination. They do not know your height or weight, and may lead you under a low bridge. Turns lists the road that was planned for your truck. Always follow the signs.',
    confirmLabel: 'Understood',
  });
  // With a full disk the notice merely comes again.
  if (accepted)
    await AsyncStorage.setItem(TOLD_KEY, 'told').catch(() => undefined);
  return accepted;
}
