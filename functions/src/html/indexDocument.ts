import { defaultTreeAdapter, html, type DefaultTreeAdapterTypes as Tree } from 'parse5';

import type { AttributeName } from './attributes';

/** Enough for evidence, and to tell an empty element or page from a filled one. */
const MAX_TEXT_LENGTH = 500;
const MAX_COLLECTOR_COUNT = 8;
const TEXT_COLLECTING_TAGS = new Set(['body', 'h1', 'a']);
const RAW_TEXT_TAGS = new Set(['script', 'style', 'noscript', 'iframe', 'noframes', 'noembed']);
// Facebook's SDK and dialog libraries add an empty root to ordinary pages too.
const MOUNT_ID =
  /^(?:_*(?:root|app|next|nuxt|gatsby|svelte)|(?!fb|modal|portal)\w+[-_](?:root|app)|application)$/i;

export interface IndexedElement {
  node: Tree.Element;
  isInHead: boolean;
  isInShadowTree: boolean;
  /** The element or an ancestor is hidden from screen readers. */
  isHidden: boolean;
  /** The beginning of the content's text, image alts included. Only for body, h1, a and mounts. */
  rawText: string;
}

export interface DocumentIndex {
  /** The HTML elements that a visitor's browser builds, in document order. */
  getElements(tagName: string): IndexedElement[];
  /** `a` and `area` elements. */
  links: IndexedElement[];
  /** Elements that a JavaScript framework renders into. */
  mounts: IndexedElement[];
  comments: string[];
}

interface Scope extends Pick<IndexedElement, 'isInHead' | 'isInShadowTree' | 'isHidden'> {
  /** The open elements that collect text, innermost first. */
  collectors: IndexedElement[];
}

export function getAttribute(
  { node }: Pick<IndexedElement, 'node'>,
  name: AttributeName
): string | null {
  for (const attribute of node.attrs) if (attribute.name === name) return attribute.value;
  return null;
}

/** For an attribute whose value is case-insensitive. Trimmed, and empty when absent. */
export function getLowercaseAttribute(
  element: Pick<IndexedElement, 'node'>,
  name: AttributeName
): string {
  return getAttribute(element, name)?.trim().toLowerCase() ?? '';
}

export function hasRelation(element: IndexedElement, relation: string): boolean {
  return getLowercaseAttribute(element, 'rel').split(/\s+/).includes(relation);
}

export function getChildText({ node }: IndexedElement): string {
  return node.childNodes.map((child) => ('value' in child ? child.value : '')).join('');
}

function isHiddenElement(node: Tree.Element): boolean {
  if (node.attrs.length === 0) return false;
  if (getLowercaseAttribute({ node }, 'aria-hidden') === 'true') return true;
  // React streams visible content in hidden elements with an id such as "S:0", then moves it.
  return (
    getAttribute({ node }, 'hidden') !== null &&
    !getLowercaseAttribute({ node }, 'id').startsWith('s:')
  );
}

function isMountElement(node: Tree.Element): boolean {
  const name = node.tagName.includes('-') ? node.tagName : getAttribute({ node }, 'id');
  return name !== null && MOUNT_ID.test(name);
}

function collectText({ collectors }: Scope, text: string) {
  for (const collector of collectors) {
    if (collector.rawText.length >= MAX_TEXT_LENGTH) continue;
    collector.rawText += text;
    // Whitespace must not use up the limit, and most texts never reach it.
    if (collector.rawText.length >= MAX_TEXT_LENGTH) {
      collector.rawText = collector.rawText.replace(/\s+/g, ' ').slice(0, MAX_TEXT_LENGTH);
    }
  }
}

function isTemplate(node: Tree.Element): node is Tree.Template {
  return 'content' in node;
}

/** Browsers render only a template that declares a shadow root. */
function isInertTemplate(node: Tree.Element): boolean {
  return (
    isTemplate(node) && !/^(?:open|closed)$/.test(getLowercaseAttribute({ node }, 'shadowrootmode'))
  );
}

/**
 * React streams a fallback between the comments `$?` and `/$`, and a script replaces it with the
 * content that follows. Each nested boundary opens with `$`.
 */
function getFallbackDepth(depth: number, comment: string): number {
  if (depth === 0) return comment === '$?' ? 1 : 0;
  if (comment === '/$') return depth - 1;
  return comment.startsWith('$') ? depth + 1 : depth;
}

/** Walks the tree once. The parser's depth limit bounds the recursion. */
export function indexDocument(document: Tree.Document): DocumentIndex {
  const elementsByTagName = new Map<string, IndexedElement[]>();
  const links: IndexedElement[] = [];
  const mounts: IndexedElement[] = [];
  const comments: string[] = [];

  function addElement(node: Tree.Element, parentScope: Scope): Scope {
    const { tagName } = node;
    const isInHead = parentScope.isInHead || tagName === 'head';
    const isHidden = parentScope.isHidden || isHiddenElement(node);
    const isInShadowTree = parentScope.isInShadowTree || isTemplate(node);
    const element = { node, isInHead, isHidden, isInShadowTree, rawText: '' };
    if (node.namespaceURI === html.NS.HTML) {
      const elements = elementsByTagName.get(tagName);
      if (elements) elements.push(element);
      else elementsByTagName.set(tagName, [element]);
    }
    const isMount = isMountElement(node);
    if (isMount) mounts.push(element);
    if (tagName === 'a' || tagName === 'area') links.push(element);
    const collectors =
      isMount || TEXT_COLLECTING_TAGS.has(tagName)
        ? [element, ...parentScope.collectors].slice(0, MAX_COLLECTOR_COUNT)
        : parentScope.collectors;
    const scope = { isInHead, isHidden, isInShadowTree, collectors };
    // These attributes stand in for the text of an image or an inline logo.
    if (tagName === 'img') collectText(scope, getAttribute(element, 'alt') ?? '');
    if (tagName === 'svg') collectText(scope, getAttribute(element, 'aria-label') ?? '');
    if (tagName === 'br') collectText(scope, ' ');
    return scope;
  }

  function visitChildren(parent: Tree.ParentNode, scope: Scope) {
    let fallbackDepth = 0;
    for (const node of parent.childNodes) {
      if (defaultTreeAdapter.isCommentNode(node)) {
        comments.push(node.data);
        fallbackDepth = getFallbackDepth(fallbackDepth, node.data);
      }
      if (fallbackDepth > 0) continue;
      if (defaultTreeAdapter.isTextNode(node)) {
        if (!RAW_TEXT_TAGS.has(parent.nodeName)) collectText(scope, node.value);
      } else if (defaultTreeAdapter.isElementNode(node) && !isInertTemplate(node)) {
        visitChildren(isTemplate(node) ? node.content : node, addElement(node, scope));
      }
    }
  }

  const rootScope = { isInHead: false, isInShadowTree: false, isHidden: false, collectors: [] };
  visitChildren(document, rootScope);
  return { getElements: (name) => elementsByTagName.get(name) ?? [], links, mounts, comments };
}
