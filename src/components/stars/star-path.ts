export const STAR_SIZE = 24;
export const STAR_PATH = 'M12 2l3 6.6 7 .8-5.2 4.9 1.4 7.1L12 17.8l-6.2 3.6 1.4-7.1L2 9.4l7-.8z';
const HALF_STAR_PATH = 'M12 2v15.8l-6.2 3.6 1.4-7.1L2 9.4l7-.8z';

/** The filled part of the star at `position` (1 to 5) for `rating`, or null for an empty star. */
export const getStarFillPath = (rating: number, position: number) => {
  if (rating >= position) return STAR_PATH;
  return rating >= position - 0.5 ? HALF_STAR_PATH : null;
};
