import { Icon } from '@/components/Icon';

/** Marks where the next stimulus will appear. */
export function FixationCross() {
  return <Icon name="plus" size={22} color="outline" />;
}
