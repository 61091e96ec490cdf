import {getMedian, type Span} from '../layout/geometry';
import type {Token} from './tokens';

const EDGES = ['left', 'centre', 'right'] as const;
type Edge = (typeof EDGES)[number];

/** The x at which most cells of a column line up, for each edge on which they do. */
export type ColumnEdges = Partial<Record<Edge, number>>;

const EDGE_TOLERANCE = 2;
const MIN_ALIGNED_SHARE = 0.65;

function getEdge({left, right}: Span, edge: Edge): number {
  return {left, centre: (left + right) / 2, right}[edge];
}

function isAtEdge(token: Token, edge: Edge, x: number | undefined): boolean {
  return (
    x !== undefined &&
    [token, token.cell].some(
      span => Math.abs(getEdge(span, edge) - x) <= EDGE_TOLERANCE,
    )
  );
}

export function findColumnEdges(tokens: Token[]): ColumnEdges {
  const edges: ColumnEdges = {};
  for (const edge of EDGES) {
    const x = getMedian(tokens.map(token => getEdge(token.cell, edge)));
    if (
      tokens.filter(token => isAtEdge(token, edge, x)).length >
      MIN_ALIGNED_SHARE * tokens.length
    ) {
      edges[edge] = x;
    }
  }
  return edges;
}

/** Any token is aligned with a column whose cells share no edge. */
export function isAligned(token: Token, edges: ColumnEdges = {}): boolean {
  return (
    Object.keys(edges).length === 0 ||
    EDGES.some(edge => isAtEdge(token, edge, edges[edge]))
  );
}

export function sharesEdge(first: Span, second: Span): boolean {
  return EDGES.some(
    edge =>
      Math.abs(getEdge(first, edge) - getEdge(second, edge)) <= EDGE_TOLERANCE,
  );
}
