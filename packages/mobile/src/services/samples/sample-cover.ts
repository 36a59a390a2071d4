import { seededRandom } from '@library-manager/core';

type Motif = (paint: (lightness: number, turn?: number) => string, random: () => number) => string;

const HUES = [196, 222, 96, 312, 258, 18, 158, 40];

function repeat(count: number, draw: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => draw(index)).join('');
}

const waves: Motif = (paint) =>
  `<circle cx="66" cy="36" r="15" fill="${paint(82, 200)}"/>` +
  repeat(5, (row) => {
    const y = 50 + row * 11;
    return `<path d="M0 ${y}q17-9 34 0t34 0t34 0V100H0z" fill="${paint(52 - row * 8)}"/>`;
  });

const rings: Motif = (paint) =>
  repeat(6, (ring) => {
    const fill = paint(26 + ring * 11, ring * 14);
    return `<circle cx="${50 + ring * 2}" cy="${52 - ring * 3}" r="${44 - ring * 7}" fill="${fill}"/>`;
  });

const dots: Motif = (paint, random) =>
  repeat(16, (dot) => {
    const [x, y] = [17 + (dot % 4) * 22, 17 + Math.floor(dot / 4) * 22];
    const fill = paint(45 + random() * 35, -Math.round(random() * 90));
    return `<circle cx="${x}" cy="${y}" r="${Math.round(4 + random() * 6)}" fill="${fill}"/>`;
  });

const towers: Motif = (paint, random) =>
  repeat(8, (tower) => {
    const top = Math.round(14 + random() * 56);
    const fill = paint(58, -tower * 16);
    return `<rect x="${7 + tower * 11}" y="${top}" width="8" height="100" rx="4" fill="${fill}"/>`;
  });

const MOTIFS = [waves, rings, dots, towers, rings, waves, towers, dots];

/** A sample album's cover, as a link that holds the whole picture. */
export function drawCover(album: number): string {
  const hue = HUES[album % HUES.length] ?? 0;
  const paint = (lightness: number, turn: number = 0): string =>
    `hsl(${(hue + turn + 360) % 360},68%,${Math.round(lightness)}%)`;
  const motif = MOTIFS[album % MOTIFS.length]?.(paint, seededRandom(album));
  const svg =
    '<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100" width="600" height="600">' +
    `<rect width="100" height="100" fill="${paint(17)}"/>${motif}</svg>`;
  return `data:image/svg+xml;base64,${btoa(svg)}`;
}
