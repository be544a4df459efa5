import type { ReactNode } from 'react';
import { Circle, Ellipse, G, Path } from 'react-native-svg';

import { artworkGradients, sceneColors } from '@/constants/colors';

// A scene is drawn in a 390 × 400 box, below y = 260, which leaves the sky free for text. Its
// terrain spans x = -600 to 990, so that it also fills a container wider than the box.

function Sun({ x, y, radius }: { x: number; y: number; radius: number }): ReactNode {
  return (
    <>
      <Circle cx={x} cy={y} r={radius * 2.5} fill={sceneColors.halo} opacity={0.12} />
      <Circle cx={x} cy={y} r={radius * 1.7} fill={sceneColors.halo} opacity={0.18} />
      <Circle cx={x} cy={y} r={radius} fill={sceneColors.light} />
    </>
  );
}

export function HillsScene(): ReactNode {
  return (
    <G fill={artworkGradients.dawn[0]}>
      <Sun x={305} y={322} radius={25} />
      <Path
        opacity={0.4}
        d="M-600 320C-420 290-330 345-200 335S-60 348 0 322C60 296 120 300 190 326S320 342 390 316S520 300 620 328S860 300 990 325V401H-600Z"
      />
      <Path
        opacity={0.55}
        d="M-600 350C-450 370-340 325-220 345S-70 338 0 352C70 366 130 332 210 340S330 366 390 346S560 345 660 355S880 330 990 350V401H-600Z"
      />
      <Path
        opacity={0.85}
        d="M-600 380C-420 355-300 390-190 380S-90 390 0 370C90 350 170 388 260 378S350 366 390 372S600 390 720 372S900 375 990 380V401H-600Z"
      />
    </G>
  );
}

export function WaterScene(): ReactNode {
  const [deepBlue, blue] = artworkGradients.sea;
  return (
    <G fill={deepBlue}>
      <Sun x={300} y={320} radius={23} />
      <Path
        opacity={0.45}
        d="M-600 335V318C-420 290-300 328-160 312S-30 296 20 308S110 326 165 335ZM370 335C430 322 480 304 560 314S800 296 990 320V335Z"
      />
      <Path fill={blue} d="M-600 334H990V401H-600Z" />
      <Path
        fill="none"
        stroke={sceneColors.light}
        strokeWidth={2}
        strokeLinecap="round"
        opacity={0.6}
        d="M274 340H326M283 347H321M277 354H303M309 354H318M290 361H311M296 368H305"
      />
      <Path
        opacity={0.35}
        d="M-600 362C-400 350-200 372 0 358S130 366 210 368S330 378 390 362S700 372 990 358V401H-600Z"
      />
      <Path
        opacity={0.7}
        d="M-600 384C-380 372-180 392 0 382S150 378 230 386S340 386 390 381S720 392 990 380V401H-600Z"
      />
      <Path d="M214 344H246L240 351H221ZM229 313V342H215ZM231 320L243 342H231Z" />
    </G>
  );
}

function Sheep({ x, y, scale }: { x: number; y: number; scale: number }): ReactNode {
  return (
    <G transform={`translate(${x} ${y}) scale(${scale})`}>
      <Path d="M-5 3H-3.5V9H-5ZM3.5 3H5V9H3.5Z" />
      <Ellipse rx={8.5} ry={5.5} fill={sceneColors.light} />
      <Ellipse cx={-9} cy={2} rx={2.4} ry={3.2} />
    </G>
  );
}

export function PastureScene(): ReactNode {
  const [deepGreen, green] = artworkGradients.pasture;
  return (
    <G fill={deepGreen}>
      <Path
        opacity={0.25}
        d="M-600 325C-400 300-200 340 0 318S150 312 230 328S350 320 390 312S700 335 990 315V401H-600Z"
      />
      <Path
        fill={green}
        d="M-600 350C-380 330-160 362 0 356S200 334 320 335S480 358 640 350S860 334 990 348V401H-600Z"
      />
      <Path d="M328 338L330 312H335L337 338Z" />
      <Circle cx={332} cy={294} r={19} />
      <Circle cx={314} cy={305} r={13} />
      <Circle cx={350} cy={304} r={14} />
      <Sheep x={240} y={352} scale={1} />
      <Sheep x={277} y={345} scale={0.8} />
      <Sheep x={303} y={360} scale={1.15} />
      <Path
        opacity={0.75}
        d="M-600 378C-400 395-200 362 0 368S180 388 280 386S360 378 390 378S720 366 990 384V401H-600Z"
      />
    </G>
  );
}

export function DunesScene(): ReactNode {
  const [umber, ochre] = artworkGradients.desert;
  return (
    <G fill={umber}>
      <Sun x={236} y={304} radius={16} />
      <Path
        fill={ochre}
        d="M-600 350Q-420 345-300 312Q-190 352-60 346Q20 338 70 318Q130 346 200 346Q270 336 325 304Q390 344 500 348Q600 340 680 314Q800 350 990 345V401H-600Z"
      />
      <Path
        opacity={0.35}
        d="M325 304C300 336 372 346 318 401H560L500 348Q390 344 325 304ZM70 318C52 342 104 352 70 401H150Q150 360 200 346Q130 346 70 318ZM-300 312C-325 340-260 355-300 401H-120Q-120 360-60 346Q-190 352-300 312ZM680 314C655 340 720 355 680 401H990V345Q800 350 680 314Z"
      />
      <Path
        opacity={0.8}
        d="M-600 385Q-350 355-150 384Q40 390 170 360Q270 392 390 384Q620 352 990 388V401H-600Z"
      />
    </G>
  );
}

// Multiples of irrational numbers, modulo 1, are evenly spread without forming a grid. A star in
// the text area would read as punctuation.
const stars = Array.from({ length: 420 }, (_, index) => ({
  x: -600 + ((index * Math.SQRT2) % 1) * 1590,
  y: 305 - ((index * index * Math.PI) % 1) ** 1.4 * 600,
})).filter(({ x, y }) => x < 18 || x > 372 || y > 235);

const starsPath = stars.map(({ x, y }) => `M${x.toFixed(0)} ${y.toFixed(0)}h0.1`).join('');

export function StarsScene(): ReactNode {
  return (
    <G fill={artworkGradients.night[0]}>
      <Path
        d={starsPath}
        stroke={sceneColors.light}
        strokeWidth={1.8}
        strokeLinecap="round"
        opacity={0.55}
      />
      <Circle cx={312} cy={292} r={34} fill={sceneColors.halo} opacity={0.08} />
      <Path
        fill={sceneColors.light}
        d="M309 274A18 18 0 1 0 329 298A15.5 15.5 0 0 1 309 274ZM246 292L247.5 297.5L253 299L247.5 300.5L246 306L244.5 300.5L239 299L244.5 297.5Z"
      />
      <Path
        opacity={0.45}
        d="M-600 345L-470 315L-340 350L-210 318L-90 348L-10 328L55 308L120 340L165 326L235 354L300 334L345 346L410 318L520 350L650 312L800 348L990 325V401H-600Z"
      />
      <Path
        opacity={0.9}
        d="M-600 378L-420 358L-250 382L-80 362L20 376L110 358L215 382L320 364L400 376L560 356L740 382L990 362V401H-600Z"
      />
    </G>
  );
}
