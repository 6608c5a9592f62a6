import { area, contains, pairs } from '@brassard/domain/venue/geometry';
import { SERVICES, SURFACES } from '@brassard/domain/venue/plan';
import { unreachablePlaces } from '@brassard/domain/venue/router';
import { WebIO } from '@gltf-transform/core';
import { validateBytes } from 'gltf-validator';
import { describe, expect, test } from 'vitest';
import { starVenue } from '../../test/support/starVenue';
import { buildVenue } from './buildVenue';
import { crossing, indexSegments } from './lines';
import { readDrawings } from './readDrawings';

const bundled = await buildVenue(await readDrawings(`${import.meta.dirname}/../drawings`));
const star = await buildVenue(starVenue());
const bytesOf = (model) => new Uint8Array(Buffer.from(model, 'base64'));

async function trianglesOf(model) {
  const meshes = (await new WebIO().readBinary(bytesOf(model))).getRoot().listMeshes();
  return meshes.flatMap((mesh) => {
    const [primitive] = mesh.listPrimitives();
    const corners = [...primitive.getIndices().getArray()].map((index) =>
      primitive.getAttribute('POSITION').getElement(index, []),
    );
    return Array.from({ length: corners.length / 3 }, (_, index) => ({
      surface: mesh.getName(),
      corners: corners.slice(3 * index, 3 * index + 3),
    }));
  });
}

/** Everything in the finished model that a knee would meet, as lines on the floor. */
async function obstaclesOf(model, height = 0.4) {
  return (await trianglesOf(model)).flatMap(({ surface, corners }) => {
    const segment = pairs([...corners, corners[0]])
      .filter(([a, b]) => a[1] < height !== b[1] < height)
      .map(([a, b]) =>
        [0, 2].map((axis) => a[axis] + ((b[axis] - a[axis]) * (height - a[1])) / (b[1] - a[1])),
      );
    return segment.length === 2 ? { surface, segment } : [];
  });
}

describe.each([
  ['the bundled venue', bundled],
  ['a star-shaped venue with 1,000 booths', star],
])('%s', (_name, { plan, models }) => {
  test('has a valid glTF for each level', async () => {
    expect(models).toHaveLength(plan.levels.length);
    for (const model of models) {
      const { issues } = await validateBytes(bytesOf(model));
      expect(issues.messages.filter(({ severity }) => severity < 2)).toEqual([]);
    }
  });

  test('has a step-free route to every place', () => {
    expect(unreachablePlaces(plan, { stepFree: true })).toEqual([]);
  });

  test('has no way that runs through a wall, a booth or furniture of the model', async () => {
    const { nodes, edges } = plan.graph;
    for (const [index, { number }] of plan.levels.entries()) {
      const obstacles = await obstaclesOf(models[index]);
      const near = indexSegments(obstacles);
      const ways = edges
        .filter(({ from, kind, via }) => nodes[from].level === number && kind === 'walk' && !via)
        .map(({ from, to }) => [nodes[from].point, nodes[to].point]);
      const collisions = ways.flatMap((way) =>
        near(way)
          .filter(({ segment }) => crossing(way, segment))
          .map(({ surface }) => `${surface} on ${number} at ${way}`),
      );
      expect(Math.min(ways.length, obstacles.length)).toBeGreaterThan(20);
      expect(collisions).toEqual([]);
    }
  });

  test('puts the centre of each place inside it', () => {
    expect(plan.places.filter(({ outline, centre }) => !contains(outline, centre))).toEqual([]);
  });
});

test('the bundled venue has three levels, 120 booths of mixed sizes and every service', async () => {
  const { levels, places } = bundled.plan;
  const booths = places.filter(({ kind }) => kind === 'booth');
  const named = (name) => places.find((place) => place.name === name);
  expect(levels.map(({ number }) => number)).toEqual([0, 1, 2]);
  expect(booths).toHaveLength(120);
  expect(new Set(booths.map(({ outline }) => Math.round(area(outline)))).size).toBe(6);
  expect(named('C12').parentId).toBe(named('Hall 2').id);
  expect(new Set(places.flatMap(({ service }) => service ?? []))).toEqual(new Set(SERVICES));
  expect(new Set((await trianglesOf(bundled.models[0])).map(({ surface }) => surface))).toEqual(
    new Set(SURFACES),
  );
});

test('the faces of the booths look outwards', async () => {
  const booths = star.plan.places.filter(({ kind }) => kind === 'booth');
  const faces = (await trianglesOf(star.models[0])).filter(({ surface }) => surface === 'booth');
  // The divergence theorem gives a solid's volume only when every face is wound the right way.
  const determinant = ([a, b, c]) =>
    a[0] * (b[1] * c[2] - b[2] * c[1]) -
    a[1] * (b[0] * c[2] - b[2] * c[0]) +
    a[2] * (b[0] * c[1] - b[1] * c[0]);
  const volume = faces.reduce((sum, { corners }) => sum + determinant(corners) / 6, 0);
  expect(booths).toHaveLength(1000);
  expect(volume / booths.length).toBeCloseTo(2.8 * 2.8 * 1.7, 0);
});
