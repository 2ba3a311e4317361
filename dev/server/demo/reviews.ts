import type {ReviewContent} from '../../../domain/api/reviews';
import {getCyclicItem, type Random} from '../random';

const TEXTS_BY_STARS = {
  2: [
    'The group before us ran 15 minutes over and nobody asked them to leave.',
    'Two lights were out at one end. Hard to play there after 8.',
    'Slippery near the edges after the rain. One of us took a bad fall.',
  ],
  3: [
    'Fine for a casual game. The surface is wearing thin in the middle.',
    'Good place, but evening prices are on the high side for what you get.',
    'The entrance is hard to find the first time. Call ahead.',
    'Decent, though it gets crowded and noisy on weekends.',
  ],
  4: [
    'Good surface and bright lights. Come ten minutes early, the lane gets busy.',
    'We have played here three times now and always started on time.',
    'Worth the money on weekday mornings. A few more benches would help.',
    'Well looked after, and the staff lent us kit when we forgot ours.',
    'Badhiya jagah hai. Evening slots go fast, so book early.',
    'Easy to reach after work. Showed the code at the gate and walked straight in.',
    'Nice even bounce. It gets warm in the afternoon, so carry water.',
  ],
  5: [
    'Best surface in this part of town. Easy on the knees even after two hours.',
    'Our office group plays here every week. Never had a double booking.',
    'Superb lights with no dark corners. Late games feel like a proper match.',
    'It poured all afternoon and we still played at seven without a puddle.',
    'Clean, safe and friendly. Our women’s team has made it our regular spot.',
    'The manager had everything ready before we arrived. Will be back.',
    'Ekdum mast! Great place for an early game before work.',
    'Booked it for a birthday match and everyone loved it.',
  ],
};

/** Returns a generator of one venue's reviews, which uses each text at most once. */
export function createReviewGenerator(
  random: Random,
  meanStars: number,
): () => ReviewContent {
  const firstIndex = random.nextInt(0, 9);
  const textIndexes = {
    2: firstIndex,
    3: firstIndex,
    4: firstIndex,
    5: firstIndex,
  };
  return () => {
    const rating = Math.round(meanStars + random.nextFloat(-1.1, 1.1));
    const stars = Math.min(
      5,
      Math.max(2, rating),
    ) as keyof typeof TEXTS_BY_STARS;
    const texts = TEXTS_BY_STARS[stars];
    const hasText =
      textIndexes[stars] - firstIndex < texts.length &&
      random.nextBoolean(0.85);
    return {
      stars,
      text: hasText ? getCyclicItem(texts, textIndexes[stars]++) : undefined,
    };
  };
}
