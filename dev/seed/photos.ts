/** Draws the seed's photos as SVG, and renders them to PNG. */
import { renderAsync } from '@resvg/resvg-js';
import path from 'node:path';
import { getRandomNumber, roundNumber } from '../simulator/random';
import { TIME_ZONE } from '../simulator/time';
import type { FleetSite } from './fleet';

const FONT_DIRECTORY = path.resolve(__dirname, '../../src/assets/fonts');
const DIESEL_PRICE_NAIRA = 1_150;

function repeatShape(
  count: number,
  drawShape: (index: number) => string,
): string {
  return Array.from({ length: count }, (_, index) => drawShape(index)).join('');
}

function drawBackground(topColor: string, bottomColor: string): string {
  return `<linearGradient id="background" x2="0" y2="1"><stop stop-color="${topColor}"/><stop offset="1" stop-color="${bottomColor}"/></linearGradient>
    <rect width="100%" height="100%" fill="url(#background)"/>`;
}

function drawLatticeSection(index: number): string {
  const [bottomY, topY] = [540 - index * 48, 492 - index * 48];
  const [bottomX, topX] = [70 - index * 6, 64 - index * 6];
  const color = Math.floor(index / 2) % 2 === 0 ? '#c8402f' : '#f2f2ee';
  return `<path transform="translate(400)" fill="none" stroke="${color}" stroke-width="4"
    d="M${-bottomX} ${bottomY}L${-topX} ${topY}H${topX}L${bottomX} ${bottomY}L${-topX} ${topY}M${-bottomX} ${bottomY}L${topX} ${topY}"/>`;
}

const COMPOUND = `${drawBackground('#6fa6d8', '#e6ecec')}
  <rect y="500" width="800" height="100" fill="#a9855c"/>
  ${repeatShape(10, drawLatticeSection)}
  ${repeatShape(3, index => `<rect x="${362 + index * 31}" y="64" width="14" height="70" rx="4" fill="#dfe3e6"/>`)}
  <circle cx="440" cy="200" r="22" fill="#eceff1"/>
  <rect x="120" y="420" width="180" height="120" fill="#e9e6dc"/><rect x="150" y="450" width="46" height="90" fill="#7d8a94"/>
  <rect x="520" y="465" width="160" height="78" rx="6" fill="#2f6b4f"/>`;

const SCENES = {
  tower: COMPOUND,
  fence: `${COMPOUND}
    ${repeatShape(36, index => `<path d="M${index * 30 - 260} 600l260 -260M${index * 30 - 260} 340l260 260" stroke="#59636b" stroke-width="2"/>`)}
    ${repeatShape(4, index => `<rect x="${50 + index * 230}" y="320" width="12" height="280" fill="#454d54"/>`)}`,
  generator: `${drawBackground('#3b7a5b', '#1d4433')}
    <rect x="130" y="80" width="540" height="380" rx="18" fill="#22272b" stroke="#101315" stroke-width="8"/>
    <rect x="180" y="125" width="320" height="170" rx="8" fill="#b9d08f"/>
    <g fill="#26321a" font-size="38"><text x="205" y="180">L1-N 231 V</text><text x="205" y="226">50.1 Hz</text><text x="205" y="272">AUTO</text></g>
    <circle cx="585" cy="210" r="54" fill="#e5c02e"/><circle cx="585" cy="210" r="36" fill="#c62d22"/>
    ${['#c0392b', '#d5d9dc', '#d5d9dc', '#2e9e57'].map((color, index) => `<circle cx="${230 + index * 113}" cy="375" r="32" fill="${color}"/>`).join('')}
    ${repeatShape(4, index => `<rect x="130" y="${492 + index * 24}" width="540" height="10" rx="5" fill="#12291f"/>`)}`,
  battery: `${drawBackground('#cfd3d4', '#8b9194')}
    ${repeatShape(2, index => `<rect x="50" y="${270 + index * 260}" width="700" height="20" fill="#3a4147"/>`)}
    ${repeatShape(
      8,
      index => `<g transform="translate(${78 + (index % 4) * 165} ${90 + Math.floor(index / 4) * 260})">
        <rect width="150" height="180" rx="6" fill="#555e66"/><rect width="150" height="30" rx="6" fill="#23282c"/>
        <rect x="18" y="-14" width="24" height="16" fill="#c0392b"/><rect x="108" y="-14" width="24" height="16" fill="#15181a"/>
        <rect x="16" y="72" width="118" height="56" fill="#f1efe6"/><text x="75" y="108" font-size="19" text-anchor="middle">12 V 150 Ah</text></g>`,
    )}`,
  rectifier: `${drawBackground('#b8bec2', '#767d82')}
    <rect x="70" y="60" width="660" height="480" rx="10" fill="#2a2f34"/>
    <rect x="105" y="95" width="230" height="96" rx="6" fill="#7fc4e8"/><text x="130" y="160" font-size="48" fill="#10303f">53.5 V</text>
    ${repeatShape(10, index => `<rect x="${380 + index * 32}" y="105" width="24" height="76" rx="3" fill="#e8e8e4"/>`)}
    ${repeatShape(
      4,
      index => `<g transform="translate(${105 + index * 150} 230)"><rect width="140" height="275" rx="5" fill="#9aa2a8"/>
        <circle cx="70" cy="160" r="52" fill="#1c2023"/><circle cx="70" cy="160" r="16" fill="#596168"/>
        <circle cx="26" cy="30" r="8" fill="#3ed16f"/></g>`,
    )}`,
};

export type Scene = keyof typeof SCENES;

async function renderPng(
  width: number,
  height: number,
  content: string,
): Promise<Blob> {
  const image = await renderAsync(
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" font-family="Lato">${content}</svg>`,
    { font: { loadSystemFonts: false, fontDirs: [FONT_DIRECTORY] } },
  );
  return new Blob([new Uint8Array(image.asPng())], { type: 'image/png' });
}

const scenePhotos = new Map<Scene, Promise<Blob>>();

export function drawScene(scene: Scene): Promise<Blob> {
  const photo = scenePhotos.get(scene) ?? renderPng(800, 600, SCENES[scene]);
  scenePhotos.set(scene, photo);
  return photo;
}

/** Each receipt differs, as it must: the server flags a receipt that it has seen before. */
export function drawReceipt(receipt: {
  site: FleetSite;
  time: number;
  litres: number;
  receivedBy: string;
}): Promise<Blob> {
  const { site, time, litres, receivedBy } = receipt;
  const key = `${site.code} receipt ${litres}`;
  const rows = [
    ['Waybill', String(roundNumber(getRandomNumber(key, 40_000, 49_999)))],
    [
      'Date',
      new Date(time).toLocaleDateString('en-GB', {
        timeZone: TIME_ZONE,
        dateStyle: 'medium',
      }),
    ],
    ['Site', site.code],
    ['Product', 'Diesel (AGO)'],
    ['Quantity', `${litres.toLocaleString('en-GB')} L`],
    ['Total', `NGN ${(litres * DIESEL_PRICE_NAIRA).toLocaleString('en-GB')}`],
    ['Received by', receivedBy],
  ];
  return renderPng(
    480,
    640,
    `<rect width="480" height="640" fill="#5b5148"/>
    <g transform="rotate(${getRandomNumber(`${key} angle`, -3, 3)} 240 320)" fill="#2b2b2b" font-size="21">
      <rect x="50" y="40" width="380" height="560" fill="#f7f4ea"/>
      <text x="240" y="105" font-size="29" font-weight="900" text-anchor="middle">CREEKSIDE FUELS LTD</text>
      <text x="240" y="138" text-anchor="middle">Delivery note</text>
      <path d="M78 165H402M78 500H402" stroke="#777" stroke-dasharray="6 5"/>
      ${rows.map(([label, value], index) => `<g transform="translate(0 ${210 + index * 43})"><text x="78">${label}</text><text x="402" font-weight="700" text-anchor="end">${value}</text></g>`).join('')}
      <path d="M150 560q25 -50 35 -10t30 -8t28 4t34 -10t50 0" fill="none" stroke="#24409a" stroke-width="3"/>
    </g>`,
  );
}
