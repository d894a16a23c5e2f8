const WIDTH = 1200;
const HEIGHT = 900;
const HORIZON_Y = 640;

type Context = OffscreenCanvasRenderingContext2D;

function getRandomNumber(minimum: number, maximum: number): number {
  return minimum + Math.random() * (maximum - minimum);
}

function fillRectangle(
  context: Context,
  color: string | CanvasGradient,
  ...bounds: [x: number, y: number, width: number, height: number]
): void {
  context.fillStyle = color;
  context.fillRect(...bounds);
}

function drawBlurredEllipses(
  context: Context,
  shape: {
    count: number;
    color: string;
    y: [number, number];
    radius: [number, number];
    blur: number;
  },
): void {
  context.filter = `blur(${shape.blur}px)`;
  context.fillStyle = shape.color;
  context.beginPath();
  for (let index = 0; index < shape.count; index++) {
    const x = getRandomNumber(0, WIDTH);
    const y = getRandomNumber(...shape.y);
    const scale = getRandomNumber(0.5, 1.4);
    context.moveTo(x, y);
    context.ellipse(
      x,
      y,
      shape.radius[0] * scale,
      shape.radius[1] * scale,
      0,
      0,
      2 * Math.PI,
    );
  }
  context.fill();
  context.filter = 'none';
}

function drawLandscape(context: Context): void {
  const sky = context.createLinearGradient(0, 0, 0, HORIZON_Y);
  sky.addColorStop(
    0,
    `hsl(${getRandomNumber(204, 220)} 58% ${getRandomNumber(44, 62)}%)`,
  );
  sky.addColorStop(1, `hsl(${getRandomNumber(25, 55)} 45% 88%)`);
  fillRectangle(context, sky, 0, 0, WIDTH, HORIZON_Y);
  drawBlurredEllipses(context, {
    count: 9,
    color: '#ffffffa0',
    y: [40, 420],
    radius: [150, 26],
    blur: 18,
  });
  drawBlurredEllipses(context, {
    count: 70,
    color: '#4d6443',
    y: [600, 640],
    radius: [44, 38],
    blur: 2,
  });
  fillRectangle(
    context,
    `hsl(${getRandomNumber(22, 40)} 26% 52%)`,
    0,
    HORIZON_Y,
    WIDTH,
    HEIGHT - HORIZON_Y,
  );
  drawBlurredEllipses(context, {
    count: 900,
    color: '#3c302444',
    y: [HORIZON_Y + 5, HEIGHT],
    radius: [6, 2],
    blur: 0,
  });
}

function drawTower(context: Context, centerX: number): void {
  const sectionCount = 12;
  const getY = (index: number) => 760 - index * 57;
  const getHalfWidth = (index: number) => 92 - index * 6.4;
  for (let index = 0; index < sectionCount; index++) {
    context.strokeStyle = Math.floor(index / 2) % 2 ? '#ecebe6' : '#b63f2e';
    context.lineWidth = 5;
    context.beginPath();
    for (const side of [-1, 1]) {
      context.moveTo(centerX - side * getHalfWidth(index + 1), getY(index + 1));
      context.lineTo(centerX + side * getHalfWidth(index), getY(index));
      context.lineTo(centerX + side * getHalfWidth(index + 1), getY(index + 1));
      context.lineTo(centerX, getY(index + 1));
    }
    context.stroke();
  }
  for (const y of [80, 205]) {
    fillRectangle(context, '#5d646b', centerX - 58, y + 40, 116, 5);
    for (const offset of [-64, -9, 46]) {
      fillRectangle(context, '#e4e6e8', centerX + offset, y, 18, 88);
      fillRectangle(context, '#a9aeb4', centerX + offset + 13, y, 5, 88);
    }
  }
}

function drawGenerator(context: Context, x: number): void {
  fillRectangle(context, '#00000040', x - 24, 818, 380, 26);
  fillRectangle(context, '#3a3d40', x + 40, 590, 16, 60);
  fillRectangle(
    context,
    `hsl(${getRandomNumber(40, 200)} 24% 66%)`,
    x,
    640,
    330,
    170,
  );
  fillRectangle(context, '#26292c', x - 6, 806, 342, 22);
  fillRectangle(context, '#00000030', x + 165, 640, 3, 166);
  fillRectangle(context, '#1f272e', x + 215, 668, 76, 50);
  fillRectangle(context, '#e9bd28', x + 234, 742, 38, 32);
  for (let y = 668; y < 785; y += 14) {
    fillRectangle(context, '#00000070', x + 26, y, 112, 6);
  }
}

/** Draws a tower site with random colours and layout, so that no two photos have the same bytes. */
export function drawPhoto(): Promise<Blob> {
  const canvas = new OffscreenCanvas(WIDTH, HEIGHT);
  const context = canvas.getContext('2d')!;
  drawLandscape(context);
  drawTower(context, getRandomNumber(330, 500));
  drawGenerator(context, getRandomNumber(620, 720));
  return canvas.convertToBlob({ type: 'image/jpeg', quality: 0.8 });
}
