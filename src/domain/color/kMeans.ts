import type { WeightedLab } from './histogram';
import type { Lab } from './lab';

interface Cluster {
  points: readonly WeightedLab[];
  centroid: WeightedLab;
  widestAxis: keyof Lab;
  /** The weighted sum of squared distances from the centroid along `widestAxis`. */
  spread: number;
}

const MAX_ITERATION_COUNT = 6;
/** Iteration ends when no centroid moves further than this Euclidean distance in Lab. */
const CONVERGENCE_DISTANCE = 1;
/** A smaller spread is the rounding error of a cluster with one colour. */
const MIN_SPREAD = 1e-6;

/** Returns the weighted mean of `points`, with their total weight. */
export function calculateCentroid(points: readonly WeightedLab[]): WeightedLab {
  let l = 0;
  let a = 0;
  let b = 0;
  let weight = 0;
  for (const point of points) {
    l += point.l * point.weight;
    a += point.a * point.weight;
    b += point.b * point.weight;
    weight += point.weight;
  }
  return { l: l / weight, a: a / weight, b: b / weight, weight };
}

function createCluster(points: readonly WeightedLab[]): Cluster {
  const centroid = calculateCentroid(points);
  const spreads = { l: 0, a: 0, b: 0 };
  for (const { l, a, b, weight } of points) {
    spreads.l += weight * (l - centroid.l) * (l - centroid.l);
    spreads.a += weight * (a - centroid.a) * (a - centroid.a);
    spreads.b += weight * (b - centroid.b) * (b - centroid.b);
  }
  const widerChromaAxis = spreads.a > spreads.b ? 'a' : 'b';
  const widestAxis = spreads.l > spreads[widerChromaAxis] ? 'l' : widerChromaAxis;
  return { points, centroid, widestAxis, spread: spreads[widestAxis] };
}

/** Splits the widest cluster at its centroid until there are `clusterCount`, or none can be split. */
function createInitialCentroids(
  points: readonly WeightedLab[],
  clusterCount: number,
): WeightedLab[] {
  let clusters = [createCluster(points)];
  while (clusters.length < clusterCount && clusters[0].spread > MIN_SPREAD) {
    const [{ points: widestPoints, centroid, widestAxis }, ...otherClusters] = clusters;
    clusters = [
      ...otherClusters,
      createCluster(widestPoints.filter(point => point[widestAxis] < centroid[widestAxis])),
      createCluster(widestPoints.filter(point => point[widestAxis] >= centroid[widestAxis])),
    ].sort((first, second) => second.spread - first.spread);
  }
  return clusters.map(({ centroid }) => centroid);
}

function findNearestCentroidIndex({ l, a, b }: Lab, centroids: readonly Lab[]): number {
  let nearestIndex = 0;
  let minSquaredDistance = Infinity;
  for (let index = centroids.length - 1; index >= 0; index--) {
    const centroid = centroids[index];
    const deltaL = centroid.l - l;
    const deltaA = centroid.a - a;
    const deltaB = centroid.b - b;
    const squaredDistance = deltaL * deltaL + deltaA * deltaA + deltaB * deltaB;
    if (squaredDistance < minSquaredDistance) {
      minSquaredDistance = squaredDistance;
      nearestIndex = index;
    }
  }
  return nearestIndex;
}

/** Runs one k-means iteration. A centroid without points stays where it is, with weight 0. */
function updateCentroids(
  points: readonly WeightedLab[],
  centroids: readonly WeightedLab[],
): WeightedLab[] {
  const groups = centroids.map((): WeightedLab[] => []);
  for (const point of points) {
    groups[findNearestCentroidIndex(point, centroids)].push(point);
  }
  return groups.map((group, index) =>
    group.length > 0 ? calculateCentroid(group) : { ...centroids[index], weight: 0 },
  );
}

function hasConverged(previousCentroids: readonly Lab[], centroids: readonly Lab[]): boolean {
  return previousCentroids.every(({ l, a, b }, index) => {
    const centroid = centroids[index];
    return Math.hypot(centroid.l - l, centroid.a - a, centroid.b - b) <= CONVERGENCE_DISTANCE;
  });
}

/** Returns at most `clusterCount` centroids of `points` by weighted k-means. It is deterministic. */
export function findCentroids(points: readonly WeightedLab[], clusterCount: number): WeightedLab[] {
  if (points.length === 0) {
    return [];
  }
  let centroids = createInitialCentroids(points, clusterCount);
  for (let iteration = 0; iteration < MAX_ITERATION_COUNT; iteration++) {
    const previousCentroids = centroids;
    centroids = updateCentroids(points, centroids);
    if (hasConverged(previousCentroids, centroids)) {
      break;
    }
  }
  return centroids.filter(({ weight }) => weight > 0);
}
