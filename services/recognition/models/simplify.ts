// PP-OCR follows each convolution with eight passes of scalar arithmetic, which cost as much as the convolution.
// These rewrites compute the same numbers in two or three.
import { onnx } from 'onnx-proto';
import type { Graph, Node } from './graph';

/** A multiplication by one number followed by the addition of another. */
interface Affine {
  multiply: Node;
  add: Node;
  scale: number;
  shift: number;
}

function affinesOf(graph: Graph): Affine[] {
  return graph.all('Mul').flatMap((multiply) => {
    const [add, ...others] = graph.readersOf(multiply);
    const scale = graph.scalarOf(multiply, 'Mul');
    const shift = graph.scalarOf(add, 'Add');
    return scale === undefined || shift === undefined || others.length > 0
      ? []
      : [{ multiply, add, scale, shift }];
  });
}

function editWeight(graph: Graph, node: Node, input: number, edit: (value: number, index: number) => number) {
  const name = node.input[input];
  node.input[input] = graph.addWeight(graph.valuesOf(name).map(edit), graph.shapeOf(name));
}

const [KERNEL, BIAS] = [1, 2];

function foldIntoSource(graph: Graph, { multiply, add, scale, shift }: Affine, convolution: Node) {
  editWeight(graph, convolution, KERNEL, (weight) => weight * scale);
  editWeight(graph, convolution, BIAS, (bias) => bias * scale + shift);
  graph.bypass(multiply);
  graph.bypass(add);
}

function foldIntoReaders(graph: Graph, { multiply, add, scale, shift }: Affine, convolutions: Node[]) {
  // A wider kernel also sees the zeros around the image, which the shift must not reach.
  const isPointwise = (node: Node) =>
    graph
      .shapeOf(node.input[KERNEL])
      .slice(2)
      .every((side) => side === 1);
  if (convolutions.every(isPointwise)) {
    for (const convolution of convolutions) {
      const kernel = graph.valuesOf(convolution.input[KERNEL]);
      const [, inputs] = graph.shapeOf(convolution.input[KERNEL]);
      const gain = (channel: number) =>
        kernel.subarray(channel * inputs, (channel + 1) * inputs).reduce((sum, weight) => sum + weight, 0);
      editWeight(graph, convolution, BIAS, (bias, channel) => bias + shift * gain(channel));
    }
    graph.bypass(add);
  } else editWeight(graph, add, 1, () => shift / scale);
  for (const convolution of convolutions) editWeight(graph, convolution, KERNEL, (weight) => weight * scale);
  graph.bypass(multiply);
}

/** x * clip(x + 3, 0, 6) / 6 becomes x * hardSigmoid(x). */
function shortenHardSwish(graph: Graph, clip: Node) {
  const [product] = graph.readersOf(clip);
  graph.bypass(graph.sourceOf(clip.input[0])!);
  graph.bypass(graph.readersOf(product)[0]);
  clip.opType = 'HardSigmoid';
  clip.input = [clip.input[0]];
  clip.attribute = [{ name: 'alpha', type: onnx.AttributeProto.AttributeType.FLOAT, f: 1 / 6 }];
}

export function simplify(graph: Graph): void {
  for (const clip of graph.all('Clip')) shortenHardSwish(graph, clip);
  for (const affine of affinesOf(graph)) {
    const source = graph.sourceOf(affine.multiply.input[1]);
    const readers = graph.readersOf(affine.add);
    if (source?.opType === 'Conv') foldIntoSource(graph, affine, source);
    else if (readers.every((reader) => reader.opType === 'Conv')) foldIntoReaders(graph, affine, readers);
  }
}
