/** The finest amount of each unit that a seller measures out. */
const STEPS = {
  g: 5,
  ml: 5,
  kg: 0.05,
  l: 0.05,
  piece: 1,
  head: 1,
  bunch: 1,
  tin: 1,
  sachet: 1,
  packet: 1,
  jar: 1,
  bottle: 1,
};

export const canBeBought = ({ quantity, unit }) => {
  const stepCount = quantity / STEPS[unit];
  return stepCount >= 1 && Math.abs(stepCount - Math.round(stepCount)) < 1e-6;
};
