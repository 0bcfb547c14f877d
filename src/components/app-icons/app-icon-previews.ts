import type { AppIconId } from '@/lib/app-icons';

import amp from '../../../assets/app-icons/amp/preview.png';
import chalk from '../../../assets/app-icons/chalk/preview.png';
import disco from '../../../assets/app-icons/disco/preview.png';
import encore from '../../../assets/app-icons/encore/preview.png';
import gaffer from '../../../assets/app-icons/gaffer/preview.png';
import groove from '../../../assets/app-icons/groove/preview.png';
import levels from '../../../assets/app-icons/levels/preview.png';
import marquee from '../../../assets/app-icons/marquee/preview.png';
import mixtape from '../../../assets/app-icons/mixtape/preview.png';
import neon from '../../../assets/app-icons/neon/preview.png';
import pick from '../../../assets/app-icons/pick/preview.png';
import score from '../../../assets/app-icons/score/preview.png';
import spotlight from '../../../assets/app-icons/spotlight/preview.png';
import synth from '../../../assets/app-icons/synth/preview.png';
import ticket from '../../../assets/app-icons/ticket/preview.png';
import vinyl from '../../../assets/app-icons/vinyl/preview.png';

export const APP_ICON_PREVIEWS: Record<AppIconId, number> = {
  amp,
  chalk,
  disco,
  encore,
  gaffer,
  groove,
  levels,
  marquee,
  mixtape,
  neon,
  pick,
  score,
  spotlight,
  synth,
  ticket,
  vinyl,
};
