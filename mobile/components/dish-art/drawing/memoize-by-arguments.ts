import memoize from 'lodash/memoize';

/** Nothing is evicted, so use it only for a small, fixed set of arguments. */
export const memoizeByArguments = <Arguments extends (string | number | boolean)[], Result>(
  compute: (...parameters: Arguments) => Result,
): ((...parameters: Arguments) => Result) => memoize(compute, (...parameters) => parameters.join());
