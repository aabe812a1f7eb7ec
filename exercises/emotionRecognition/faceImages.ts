import type { FaceId } from './stimuli';

/** Metro asset module ids. */
export const FACE_IMAGES: Record<FaceId, number> = {
  'happy-1': require('@/assets/faces/happy-1.png'),
  'happy-2': require('@/assets/faces/happy-2.png'),
  'sad-1': require('@/assets/faces/sad-1.png'),
  'sad-2': require('@/assets/faces/sad-2.png'),
  'angry-1': require('@/assets/faces/angry-1.png'),
  'angry-2': require('@/assets/faces/angry-2.png'),
  'afraid-1': require('@/assets/faces/afraid-1.png'),
  'afraid-2': require('@/assets/faces/afraid-2.png'),
  'surprised-1': require('@/assets/faces/surprised-1.png'),
  'surprised-2': require('@/assets/faces/surprised-2.png'),
  'disgusted-1': require('@/assets/faces/disgusted-1.png'),
  'disgusted-2': require('@/assets/faces/disgusted-2.png'),
};
