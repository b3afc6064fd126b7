import { cleanup, render } from '@testing-library/react-native';
import { isValidElement, type ReactElement } from 'react';
import { configure } from 'reassure';

function removeElementProps(tree) {
  if (Array.isArray(tree)) return tree.map(removeElementProps);
  if (tree === null || typeof tree === 'string') return tree;
  const props = Object.fromEntries(Object.entries(tree.props).filter(([, value]) => !isValidElement(value)));
  return Object.assign(tree, { props, children: removeElementProps(tree.children) });
}

/** Reassure serializes `toJSON()`. An element prop, such as `refreshControl`, would include the whole fiber tree. */
function renderSerializableTree(element: ReactElement) {
  const result = render(element);
  return { ...result, toJSON: () => removeElementProps(result.toJSON()) };
}

configure({ testingLibrary: { render: renderSerializableTree, cleanup } });

beforeEach(() => {
  // React's profiler reads `performance.now`.
  jest.useFakeTimers({ now: new Date('2027-01-11T00:00:00Z'), doNotFake: ['performance'] });
});
