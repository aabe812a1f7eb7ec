import { Image, StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { RADII } from '@/constants/theme';

import { FACE_IMAGES } from './faceImages';
import { PracticeFaceShape } from './PracticeFaceShape';
import type { FaceQuestion } from './stimuli';

interface FacePictureProps {
  faceId: FaceQuestion['faceId'];
  /** Must not name the emotion. */
  label: string;
  size: number;
}

export function FacePicture({ faceId, label, size }: FacePictureProps) {
  const dimensions = { width: size, height: size };

  return (
    <View accessible role="img" aria-label={label} style={[styles.frame, dimensions]}>
      {faceId === 'practice' ? (
        <Svg {...dimensions} viewBox="0 0 120 120">
          <PracticeFaceShape />
        </Svg>
      ) : (
        // The key prevents the previous face from showing while the next one is decoded.
        <Image key={faceId} source={FACE_IMAGES[faceId]} fadeDuration={0} style={dimensions} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: RADII.card, overflow: 'hidden' },
});
