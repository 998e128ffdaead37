import vm from 'node:vm';

import { defaultTreeAdapter, parse, type DefaultTreeAdapterTypes as Tree } from 'parse5';

import { getSystemErrorCode } from '../http/requestError';

const MAX_DEPTH = 2000;
const MAX_NODE_COUNT = 150_000;
/** No check reads further into one text node or one attribute value. */
const MAX_STRING_LENGTH = 16_384;

/** A smaller page is cheaper to parse than to scan first. */
const MIN_SHORTENED_PAGE_LENGTH = 100_000;
/** Neither run can hold the end of a tag or of an attribute value. */
const LONG_PLAIN_RUN = /[<>"'][^<>"']{20000}[^<>"']*/g;
const LONG_SCRIPT_RUN = /<(?:script|style)\b[^<>]{0,500}>[^<]{20000}[^<]*/gi;

class MarkupLimitError extends Error {}

// Some markup makes the parser quadratic without building a node, such as one tag with 100,000
// attributes. A script's timeout is the only way to interrupt synchronous code.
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
    insertText(parent, text) {
      const lastChild = parent.childNodes.at(-1);
      if (lastChild && 'value' in lastChild && lastChild.value.length > MAX_STRING_LENGTH) return;
      defaultTreeAdapter.insertText(parent, text);
    },
    onItemPush() {
      if (++depth > MAX_DEPTH) throw new MarkupLimitError(`Nested deeper than ${MAX_DEPTH}.`);
    },
    onItemPop() {
      depth--;
    },
  };
}

/**
 * Shortens inline images, inline data and padding. The parser builds a token one character at a
 * time, at 32 bytes of memory each.
 */
function shortenLongRuns(html: string): string {
  if (html.length < MIN_SHORTENED_PAGE_LENGTH) return html;
  const shortenRun = (run: string) => run.slice(0, MAX_STRING_LENGTH) + run.slice(-1000);
  return html.replace(LONG_SCRIPT_RUN, shortenRun).replace(LONG_PLAIN_RUN, shortenRun);
}

/** Parses as a browser with scripting enabled does. At a limit, returns the tree built so far. */
export function parseHtml(html: string, timeoutMs: number) {
  const document = defaultTreeAdapter.createDocument();
  const treeAdapter = createLimitedTreeAdapter(document);
  try {
    runWithTimeout(
      () => parse(shortenLongRuns(html), { treeAdapter, scriptingEnabled: true }),
      timeoutMs
    );
    return { document, isTruncated: false };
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
