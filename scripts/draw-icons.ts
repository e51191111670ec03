import sharp from 'sharp';

import { MARK_PATH } from '@/constants/mark';

const green = '#15803d';

/** The mark on a 24-unit grid, with `margin` units around it. */
function drawing(margin: number, cornerRadius?: number): Buffer {
  const side = 24 + 2 * margin;
  const ground =
    cornerRadius === undefined
      ? ''
      : `<rect width="${side}" height="${side}" rx="${cornerRadius}" fill="${green}"/>`;
  return Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024" viewBox="0 0 ${side} ${side}">${ground}
      <path transform="translate(${margin} ${margin})" d="${MARK_PATH}" fill="none" stroke="#fff"
        stroke-width="2" stroke-linecap="round" stroke-linejoin="round"/></svg>`,
  );
}

void Promise.all([
  sharp(drawing(5, 0)).removeAlpha().toFile('assets/icon.png'),
  sharp(drawing(10)).toFile('assets/mark.png'),
  sharp(drawing(2, 6)).resize(64).toFile('assets/favicon.png'),
  sharp(drawing(0)).resize(96).toFile('assets/notification.png'),
]);
