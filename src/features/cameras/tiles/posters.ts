import type { Schemas } from '@/api/types';
import harbour from '@assets/images/poster-harbour.webp';
import junction from '@assets/images/poster-junction.webp';
import lake from '@assets/images/poster-lake.webp';
import landmark from '@assets/images/poster-landmark.webp';
import mansion from '@assets/images/poster-mansion.webp';
import panorama from '@assets/images/poster-panorama.webp';
import park from '@assets/images/poster-park.webp';
import plateau from '@assets/images/poster-plateau.webp';
import square from '@assets/images/poster-square.webp';
import stadium from '@assets/images/poster-stadium.webp';

export const POSTERS: Record<Schemas['PosterId'], number> = {
  harbour,
  junction,
  lake,
  landmark,
  mansion,
  panorama,
  park,
  plateau,
  square,
  stadium,
};
