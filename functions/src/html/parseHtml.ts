import vm from 'node:vm';

import { defaultTreeAdapter, parse, type DefaultTreeAdapterTypes as Tree } from 'parse5';

import { getSystemErrorCode } from '../http/requestError';
import { reduceMarkup } from './reduceMarkup';

const MAX_DEPTH = 2000;
const MAX_NODE_COUNT = 150_000;
/** Applies to the output of reduceMarkup, which is typically a third of the page. */
const MAX_MARKUP_LENGTH = 1_250_000;
/** The other limits keep shorter markup fast, and a timeout costs a thread. */
const MIN_TIMED_MARKUP_LENGTH = 50_000;

class MarkupLimitError extends Error {}

// Some markup makes the parser quadratic without building a node, such as stray end tags inside
// deep nesting. A script's timeout is the only way to interrupt synchronous code.
const taskContext = vm.createContext({});
const taskScript = new vm.Script('runTask()');

function runWithTimeout(runTask: () => void, timeoutMs: number) {
  taskContext.runTask = runTask;
  try {
    taskScript.runInContext(taskContext, { timeout: timeoutMs });
  } finally {
    taskContext.runTask = null;
  }
}

function createLimitedTreeAdapter(document: Tree.Document): typeof defaultTreeAdapter {
  let depth = 0;
  let nodeCount = 0;
  function countNode() {
    if (++nodeCount > MAX_NODE_COUNT) throw new MarkupLimitError(`Over ${MAX_NODE_COUNT} nodes.`);
  }
  return {
    ...defaultTreeAdapter,
    createDocument: () => document,
    createElement(tagName, namespace, attributes) {
      countNode();
      return defaultTreeAdapter.createElement(tagName, namespace, attributes);
    },
    createCommentNode(data) {
      countNode();
      return defaultTreeAdapter.createCommentNode(data);
    },
    onItemPush() {
      if (++depth > MAX_DEPTH) throw new MarkupLimitError(`Nested deeper than ${MAX_DEPTH}.`);
    },
    onItemPop() {
      depth--;
    },
  };
}

/** Parses as a browser with scripting enabled does. At a limit, returns the tree built so far. */
export function parseHtml(html: string, timeoutMs: number) {
  const document = defaultTreeAdapter.createDocument();
  const treeAdapter = createLimitedTreeAdapter(document);
  const markup = reduceMarkup(html);
  const buildTree = () =>
    parse(markup.slice(0, MAX_MARKUP_LENGTH), { treeAdapter, scriptingEnabled: true });
  try {
    if (markup.length < MIN_TIMED_MARKUP_LENGTH) buildTree();
    else runWithTimeout(buildTree, timeoutMs);
    return { document, isTruncated: markup.length > MAX_MARKUP_LENGTH };
  } catch (error) {
    const hasTimedOut = getSystemErrorCode(error) === 'ERR_SCRIPT_EXECUTION_TIMEOUT';
    if (hasTimedOut || error instanceof MarkupLimitError) return { document, isTruncated: true };
    throw error;
  }
}

/** In XHTML `<script/>` is an empty element; in HTML it would swallow the rest of the page. */
export function expandSelfClosingTags(xhtml: string): string {
  return xhtml.replace(/<(?!br\b)([a-z][a-z0-9]*)(\s[^<>]*)?\/>/g, '<$1$2></$1>');
}
