import type { NavigationContainerRefWithCurrent } from '@react-navigation/native';

import type { RootStackParams } from '@/types/navigation';

export function useReminderTaps(_navigationRef: NavigationContainerRefWithCurrent<RootStackParams>) {}
